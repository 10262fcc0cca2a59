import { addDays, dateIn } from '@hereabouts/domain/time';
import { StyleSheet } from 'react-native-unistyles';
import { Row, Stack } from '../../../component/common/Layout';
import { ChipGroup } from '../../../component/common/OptionChip';
import { Loaded, Placeholder } from '../../../component/common/Placeholder';
import { useAccount } from '../../../hooks/useAccount';
import { useNow } from '../../../hooks/useNow';
import { Columns } from '../../component/common/Columns';
import { NamedFilter } from '../../component/common/NamedFilter';
import { Page } from '../../component/common/Page';
import { Checklist } from '../../component/overview/Checklist';
import { DaysCard } from '../../component/overview/DaysCard';
import { DeskUse, NoShows } from '../../component/overview/SpaceUse';
import { Totals } from '../../component/overview/Totals';
import { useOverview } from '../../hooks/useOrganisation';

const SPANS = ['7', '30', '90'];
const ATTENDANCE = [
  { field: 'planned', label: 'Planned', hollow: true },
  { field: 'attended', label: 'Attended' },
];
const TURNED_AWAY = [{ field: 'turnedAway', label: 'Turned away', tone: 'warning' }];

function Charts({ params = {}, setParams }) {
  const { sites } = useAccount();
  const site = sites.find(({ id }) => id === params.siteId);
  const span = SPANS.find((days) => days === params.days) ?? SPANS[0];
  const now = useNow();
  // Each site keeps its own calendar, and the one that is furthest ahead must show its today.
  const to = (site ? [site] : sites)
    .map(({ timezone }) => dateIn(now, timezone))
    .sort()
    .at(-1);
  const query = useOverview({ from: addDays(to, 1 - span), to, siteId: site?.id });
  return (
    <>
      <Row wrap justify="space-between">
        <ChipGroup
          label="Period"
          options={SPANS.map((value) => ({ value, label: `Last ${value} days` }))}
          value={span}
          onChange={(days) => setParams({ days })}
        />
        {sites.length > 1 && (
          <NamedFilter
            label="Site"
            all="All sites"
            rows={sites}
            value={site?.id}
            onChange={(siteId) => setParams({ siteId })}
          />
        )}
      </Row>
      <Loaded query={query}>
        {({ days, floors, noShows }) => (
          <Stack
            gap={14}
            aria-busy={query.isPlaceholderData}
            style={query.isPlaceholderData && styles.outdated}
          >
            <Totals days={days} noShows={noShows} />
            <DaysCard
              title="Planned and attended"
              days={days}
              series={ATTENDANCE}
              height={240}
              empty="Nobody planned an office day on these days."
            />
            <Columns least={380} gap={14}>
              <DeskUse floors={floors} />
              <Stack gap={14}>
                <NoShows noShows={noShows} />
                <DaysCard
                  title="Turned away by a full site"
                  days={days}
                  series={TURNED_AWAY}
                  height={170}
                  empty="Everyone who wanted a place got one."
                />
              </Stack>
            </Columns>
          </Stack>
        )}
      </Loaded>
    </>
  );
}

export default function OverviewPage({ route, navigation }) {
  const { organisation, sites } = useAccount();
  return (
    <Page eyebrow={organisation.name} title="Overview">
      <Checklist />
      {sites.length > 0 ? (
        <Charts params={route.params} setParams={navigation.setParams} />
      ) : (
        <Placeholder
          icon="stats-chart-outline"
          title="Nothing to chart yet"
          message="Attendance and desk use show here once you have a site."
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  outdated: { opacity: 0.5 },
});
