import { likelySite } from '@hereabouts/domain/planRules';
import { useState } from 'react';
import { BookedSpaceCard } from '../../component/booking/BookedSpaceCard';
import { Loaded, Placeholder } from '../../component/common/Placeholder';
import { Screen } from '../../component/common/Screen';
import { ScrollBody } from '../../component/common/ScreenBody';
import { Select } from '../../component/common/Select';
import { TitledSection } from '../../component/common/TitledSection';
import { TeamDayCard } from '../../component/people/TeamDayCard';
import { TeamDaySheet } from '../../component/people/TeamDaySheet';
import { useAccount } from '../../hooks/useAccount';
import { useTeamDaySites, useTeamDays } from '../../hooks/useTeamDays';

function RankedDays({ site, items, booked }) {
  const [picked, setPicked] = useState(null);
  // After a lost race the sheet follows the fresh offer, or else stays to say what went wrong.
  const offer = items.find(({ date, obstacle }) => date === picked?.date && !obstacle) ?? picked;
  return (
    <>
      {booked.length > 0 && (
        <TitledSection title="Booked">
          {booked.map((booking) => (
            <BookedSpaceCard key={booking.id} booking={booking} />
          ))}
        </TitledSection>
      )}
      <TitledSection title="Coming days, best first">
        {items.map((day, index) => (
          <TeamDayCard
            key={day.date}
            day={day}
            isFirst={index === 0}
            onPress={() => setPicked(day)}
          />
        ))}
        {items.length === 0 && (
          <Placeholder
            icon="calendar-outline"
            title="No more days are open"
            message={`${site.name} can't be booked further ahead yet. Look again tomorrow.`}
          />
        )}
      </TitledSection>
      {offer && <TeamDaySheet day={offer} site={site} onClose={() => setPicked(null)} />}
    </>
  );
}

function AtSite({ sites }) {
  const usual = likelySite(sites, useAccount());
  const [siteId, setSiteId] = useState(null);
  const site = sites.find(({ id }) => id === siteId) ?? usual;
  const options = sites.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      {sites.length > 1 && (
        <Select onPage label="Site" options={options} value={site.id} onChange={setSiteId} />
      )}
      <Loaded query={useTeamDays(site.id)}>{(days) => <RankedDays site={site} {...days} />}</Loaded>
    </>
  );
}

export default function TeamDayScreen() {
  const sites = useTeamDaySites();
  return (
    <Screen back title="Team day">
      <ScrollBody>
        {sites.length > 0 ? (
          <AtSite sites={sites} />
        ) : (
          <Placeholder
            icon="lock-closed-outline"
            title="For team leads"
            message="A team's lead can book a day together, at a site that has team blocks."
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
