import { useState } from 'react';
import { afterTap } from '../../utils/afterTap';
import { Button } from './Button';

/** A form's button. It answers with its spinner, and only then has the form checked and sent. */
export function SubmitButton({ busy, onPress, ...button }) {
  const [checking, setChecking] = useState(false);
  function press() {
    setChecking(true);
    // A mutation reports that it is busy one task after it starts.
    afterTap(onPress).finally(() => afterTap(() => setChecking(false)));
  }
  return <Button {...button} busy={busy || checking} onPress={press} />;
}
