import { Button } from '../common/Button';
import { Placeholder } from '../common/Placeholder';

const TITLES = { denied: 'Camera access is off', unavailable: "The camera isn't available" };

/** `remedy` holds the props of a button that may bring the camera back. */
export function NoCamera({ cause, remedy, onManual }) {
  return (
    <>
      <Placeholder
        icon="videocam-off-outline"
        tone="warning"
        title={TITLES[cause]}
        message="You can still check in from your booking, with no scan."
      />
      <Button label="Check in manually" onPress={onManual} />
      {remedy && <Button kind="quiet" {...remedy} />}
    </>
  );
}
