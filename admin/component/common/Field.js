import { createContext, useContext } from 'react';
import { BoundField } from '../../../component/common/BoundField';
import { TextBox } from '../../../component/common/TextBox';

/** Holds what useSavingForm gives. */
export const FormScope = createContext(null);

/** A BoundField of the form around it. */
export function Field(props) {
  return <BoundField control={useContext(FormScope).control} {...props} />;
}

/** Enter saves the form. */
export function TextField(props) {
  const { submit } = useContext(FormScope);
  return (
    <Field
      titled
      as={TextBox}
      blurOnSubmit={false}
      onSubmitEditing={props.multiline ? undefined : submit}
      {...props}
    />
  );
}
