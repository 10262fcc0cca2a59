import { counted, dotted, firstName, longDate } from '@hereabouts/domain/wording';
import { PLAN_STATUS } from '../../constants/planStatus';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { InfoRow } from '../common/InfoRow';
import { Row } from '../common/Layout';
import { Tag } from '../common/Tag';
import { FacePile } from './FacePile';

const who = (people) => (people.length === 1 ? firstName(people[0].name) : people.length);

function reasonsFor({ inOffice, leadIsIn, off, away, apart, desksShort, obstacle }) {
  const heads = inOffice.length + Number(leadIsIn);
  return [
    heads > 0
      ? { ...PLAN_STATUS.office, label: `${heads} already in` }
      : { label: 'Nobody in yet' },
    off.length > 0 && { ...PLAN_STATUS.off, label: `${who(off)} off` },
    off.length === 0 &&
      obstacle?.code !== 'day_off' && { label: 'Nobody off', icon: 'checkmark', tone: 'success' },
    away.length > 0 && { label: `${who(away)} at another site` },
    !obstacle && apart.length > 0 && { label: `${who(apart)} seated elsewhere`, tone: 'warning' },
    !obstacle &&
      desksShort > 0 && { label: `${counted(desksShort, 'desk')} short`, tone: 'warning' },
  ].filter(Boolean);
}

export function TeamDayCard({ day, isFirst, onPress }) {
  const { block, obstacle } = day;
  const isBest = isFirst && !obstacle;
  const caption =
    obstacle?.message ?? dotted(block.name, `${counted(block.capacity, 'desk')} free`);
  const reasons = reasonsFor(day);
  return (
    <Card
      edge={isBest ? 'action' : undefined}

      onPress={!obstacle && onPress}
    >
      {isBest && (
        <AppText variant="eyebrow" color="action">
          Best day
        </AppText>
      )}
      <InfoRow title={longDate(day.date)} caption={caption} chevron={!obstacle} />
      <Row wrap gap={6}>
        <FacePile people={day.inOffice} most={3} size={28} />
        {reasons.map((reason) => (
          <Tag key={reason.label} {...reason} />
        ))}
      </Row>
    </Card>
  );
}
