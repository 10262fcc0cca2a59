import { figure } from '@hereabouts/domain/wording';
import { View } from 'react-native';
import { AppText } from '../../../component/common/AppText';
import { Card } from '../../../component/common/Card';
import { IconTile } from '../../../component/common/Icon';
import { Row, Stack } from '../../../component/common/Layout';
import { Columns } from '../common/Columns';
import { percent, sumOf } from './figures';

function Total({ label, value, caption, icon, tone }) {
  return (
    <View role="group" aria-label={label}>
      <Card gap={4}>
        <Row gap={2} align="flex-start">
          <Stack fill gap={2}>
            <AppText variant="eyebrow" color="textMuted">
              {label}
            </AppText>
            <AppText variant="title">{value}</AppText>
          </Stack>
          <IconTile name={icon} tone={tone} size={32} />
        </Row>
        <AppText variant="caption" color="textSoft">
          {caption}
        </AppText>
      </Card>
    </View>
  );
}

export function Totals({ days, noShows }) {
  const total = (field) => figure(sumOf(days, field));
  const missed = percent(sumOf(noShows, 'missed'), sumOf(noShows, 'due'));
  return (
    <Columns least={354} gap={14}>
      <Columns least={170} gap={14}>
        <Total
          label="Planned"
          value={total('planned')}
          caption="Office days"
          icon="calendar"
          tone="action"
        />
        <Total
          label="Attended"
          value={total('attended')}
          caption="Arrived or checked in"
          icon="walk"
          tone="success"
        />
      </Columns>
      <Columns least={170} gap={14}>
        <Total
          label="No-show rate"
          value={missed}
          caption="Of due bookings"
          icon="alarm"
          tone="danger"
        />
        <Total
          label="Turned away"
          value={total('turnedAway')}
          caption="By a full site"
          icon="hand-left"
          tone="warning"
        />
      </Columns>
    </Columns>
  );
}
