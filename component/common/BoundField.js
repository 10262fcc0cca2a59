import { useController } from 'react-hook-form';
import { AppText } from './AppText';
import { Stack } from './Layout';

/**
 * Ties an input, which takes `label`, `value` and `onChange`, to a field of a form, and shows the
 * field's error under it. With `titled`, the label stands above the input.
 */
export function BoundField({
  control,
  name,
  defaultValue,
  as: Input,
  titled,
  fill,
  onChanged,
  ...props
}) {
  const { field, fieldState } = useController({ control, name, defaultValue });
  // Lets a refused form focus its first wrong text box, which scrolls it into view.
  const { ref: focusTarget, value: current } = field;
  function onChange(value) {
    field.onChange(value);
    onChanged?.(value);
  }
  return (
    <Stack gap={6} fill={fill}>
      {titled && (
        <AppText variant="eyebrow" color="textMuted" aria-hidden>
          {props.label}
        </AppText>
      )}
      <Input
        {...props}
        focusTarget={focusTarget}
        value={current}
        onChange={onChange}
        invalid={fieldState.invalid}
      />
      {fieldState.error && (
        <AppText variant="label" color="danger" role="alert">
          {fieldState.error.message}
        </AppText>
      )}
    </Stack>
  );
}
