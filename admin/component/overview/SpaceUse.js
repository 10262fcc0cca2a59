import { capitalise, counted, dotted, figure } from '@hereabouts/domain/wording';
import { AppText } from '../../../component/common/AppText';
import { Stack } from '../../../component/common/Layout';
import { MenuCard } from '../../../component/common/MenuCard';
import { TitledSection } from '../../../component/common/TitledSection';
import { SPACE_TYPE } from '../../../constants/booking';
import { Legend } from './Bars';
import { percent } from './figures';
import { ShareRow } from './ShareRow';

const USE = [{ label: 'Average weekday' }, { label: 'Busiest day', hollow: true }];

const shares = ({ desks, average, peak }) => ({
  share: average / desks,
  reach: peak / desks,
  caption: `${percent(average, desks)} of ${counted(desks, 'desk')}, ${percent(peak, desks)} at most`,
});

export function DeskUse({ floors }) {
  const severalSites = new Set(floors.map(({ siteName }) => siteName)).size > 1;
  return (
    <TitledSection title="Desk use by floor and zone">
      <MenuCard>
        {floors.length > 0 ? (
          <Legend series={USE} />
        ) : (
          <AppText color="textSoft">There are no desks yet.</AppText>
        )}
        {floors.map((floor) => (
          <Stack key={floor.id} role="list" aria-label={floor.name}>
            <ShareRow
              strong
              name={dotted(floor.name, severalSites && floor.siteName)}
              {...shares(floor)}
            />
            {floor.zones.some(({ name }) => name) &&
              floor.zones.map((zone) => (
                <ShareRow key={String(zone.name)} name={zone.name ?? 'No zone'} {...shares(zone)} />
              ))}
          </Stack>
        ))}
      </MenuCard>
    </TitledSection>
  );
}

export function NoShows({ noShows }) {
  return (
    <TitledSection title="No-shows">
      <MenuCard>
        {noShows.length === 0 ? (
          <AppText color="textSoft">No booking came due on these days.</AppText>
        ) : (
          <Stack role="list" aria-label="No-shows">
            {noShows.map(({ type, missed, due }) => (
              <ShareRow
                key={type}
                name={capitalise(SPACE_TYPE[type].plural)}
                caption={`${percent(missed, due)}, ${figure(missed)} of ${figure(due)}`}
                share={missed / due}
                tone="danger"
              />
            ))}
          </Stack>
        )}
      </MenuCard>
    </TitledSection>
  );
}
