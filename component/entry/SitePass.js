import { shortDate } from '@hereabouts/domain/wording';
import { useAccount, useSite } from '../../hooks/useAccount';
import { Card } from '../common/Card';
import { Hero } from '../common/Hero';
import { InfoRow } from '../common/InfoRow';
import { PersonHeading } from '../people/PersonHeading';
import { PassCode } from './PassCode';

const WAYS_IN = {
  qr: {
    title: 'At the gate',
    usually: 'Hold this code up to the reader, or show it at reception.',
  },
  none: { title: 'No pass needed', usually: "This site doesn't check passes, so just come in." },
};

export function SitePass({ plan }) {
  const { user } = useAccount();
  const { name, entryMode = 'qr', gateInstructions } = useSite(plan.siteId) ?? {};
  const { title, usually } = WAYS_IN[entryMode];
  return (
    <>
      <Hero>
        <PersonHeading person={user} eyebrow={shortDate(plan.date)} caption={name} />
        {entryMode === 'qr' && <PassCode plan={plan} />}
      </Hero>
      <Card>
        <InfoRow icon="walk-outline" title={title} caption={gateInstructions || usually} />
      </Card>
    </>
  );
}
