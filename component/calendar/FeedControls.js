import { useConfirm } from '../../context/ConfirmContext';
import { useIssueFeed, useRevokeFeed } from '../../hooks/useCalendarFeed';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { InfoRow } from '../common/InfoRow';
import { FeedAddress } from './FeedAddress';

export function FeedControls({ feed }) {
  const confirm = useConfirm();
  const issue = useIssueFeed();
  const revoke = useRevokeFeed();
  if (issue.data) return <FeedAddress address={issue.data} />;

  const endingOldAddress = (change, title, confirmLabel) => async () => {
    const message = 'Calendars that use your current address will stop updating.';
    if (await confirm({ title, message, confirmLabel, danger: true })) change.mutate();
  };

  return (
    <>
      <InfoRow
        icon="calendar-outline"
        title="Bookings, office days and days off"
        caption="In Outlook, Google Calendar or Apple Calendar. Changes follow when your calendar next refreshes."
      />
      <InfoRow
        icon="eye-off-outline"
        title="Nothing personal"
        caption="It never holds your notes, or why you are off."
      />
      <Callout message={(issue.error ?? revoke.error)?.message} />
      {feed.active && !issue.isPending ? (
        <>
          <Button
            label="Get a new address"
            kind="soft"
            needsConnection
            onPress={endingOldAddress(issue, 'Replace your address?', 'Replace address')}
          />
          <Button
            label="Turn off"
            kind="danger"
            needsConnection
            busy={revoke.isPending}
            onPress={endingOldAddress(revoke, 'Turn off the feed?', 'Turn off feed')}
          />
        </>
      ) : (
        <Button
          label="Get my private address"
          needsConnection
          busy={issue.isPending}
          onPress={issue.mutate}
        />
      )}
    </>
  );
}
