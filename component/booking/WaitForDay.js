import { longDate } from '@hereabouts/domain/wording';
import { useState } from 'react';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { WaitlistOffer } from '../waitlist/WaitlistOffer';

export function WaitForDay({ day, siteId }) {
  const [open, setOpen] = useState(false);
  const title = longDate(day.date);
  return (
    <>
      <Button
        label="Waitlist"
        spoken={`Waitlist for ${title}`}
        kind="link"
        compact
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet eyebrow={day.obstacle.message} title={title} onClose={() => setOpen(false)}>
          <WaitlistOffer siteId={siteId} range={day} />
        </Sheet>
      )}
    </>
  );
}
