import { useCallback, useDeferredValue, useRef, useState } from 'react';
import { ConfirmContext } from '../../context/ConfirmContext';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';

export function ConfirmProvider({ children }) {
  const [open, setOpen] = useState(null);
  // An answered question goes out of sight at once, and is taken down after the tap.
  const lingering = useDeferredValue(open);
  const question = open ?? lingering;
  const latest = useRef({ number: 0 });
  const confirm = useCallback(
    (asked) =>
      new Promise((resolve) => {
        // A question that another replaces counts as a "no", or its caller would wait for ever.
        latest.current.resolve?.(false);
        latest.current = { ...asked, resolve, number: latest.current.number + 1 };
        setOpen(latest.current);
      }),
    [],
  );

  function answer(agreed) {
    setOpen(null);
    question.resolve(agreed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {question && (
        // iOS tries only once to show a dialog, so each question gets a new one.
        <Dialog
          key={question.number}
          title={question.title}
          closing={!open}
          onClose={() => answer(false)}
        >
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
