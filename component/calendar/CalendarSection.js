import { dateAndTime } from '@hereabouts/domain/wording';
import { useState } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useCalendarFeed } from '../../hooks/useCalendarFeed';
import { MenuCard, MenuRow } from '../common/MenuCard';
import { Loaded } from '../common/Placeholder';
import { Sheet } from '../common/Sheet';
import { TitledSection } from '../common/TitledSection';
import { FeedControls } from './FeedControls';

function standingOf(feed, timezone) {
  if (!feed?.active) return 'See your week in your own calendar';
  return feed.lastReadAt
    ? `On · last read ${dateAndTime(feed.lastReadAt, timezone)}`
    : 'On · not read yet';
}

export function CalendarSection() {
  const { organisation } = useAccount();
  const query = useCalendarFeed();
  const [open, setOpen] = useState(false);
  return (
    <TitledSection title="Calendar">
      <MenuCard>
        <MenuRow
          icon="calendar-outline"
          title="Calendar feed"
          caption={standingOf(query.data, organisation.timezone)}
          onPress={() => setOpen(true)}
        />
      </MenuCard>
      {open && (
        <Sheet title="Calendar feed" onClose={() => setOpen(false)}>
          <Loaded query={query}>{(feed) => <FeedControls feed={feed} />}</Loaded>
        </Sheet>
      )}
    </TitledSection>
  );
}
