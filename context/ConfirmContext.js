import { createContext, useCallback, useContext, useState } from 'react';
import { AppText } from '../component/common/AppText';
import { Button } from '../component/common/Button';
import { Dialog } from '../component/common/Dialog';

const ConfirmContext = createContext(null);

/** `confirm({ title, message, lines?, confirmLabel, cancelLabel?, danger? })` gives true or false. */
export const useConfirm = () => useContext(ConfirmContext);

export function ConfirmProvider({ children }) {
  const [question, setQuestion] = useState(null);
  const confirm = useCallback(
    (asked) => new Promise((resolve) => setQuestion({ ...asked, resolve })),
    [],
  );

  function answer(agreed) {
    setQuestion(null);
    question.resolve(agreed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {question && (
        <Dialog title={question.title} onClose={() => answer(false)}>
          <AppText color="textSoft">{question.message}</AppText>
          {question.lines?.map((line) => (
            <AppText key={line} variant="label">
              {line}
            </AppText>
          ))}
          <Button
            label={question.confirmLabel}
            kind={question.danger ? 'danger' : 'primary'}
            onPress={() => answer(true)}
          />
          <Button
            label={question.cancelLabel ?? 'Not now'}
            kind="quiet"
            onPress={() => answer(false)}
          />
        </Dialog>
      )}
    </ConfirmContext>
  );
}
