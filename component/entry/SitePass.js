import { dotted, shortDate } from '@hereabouts/domain/wording';
import { useAccount, useSite } from '../../hooks/useAccount';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Face } from '../common/Face';
import { Hero } from '../common/Hero';
import { InfoRow } from '../common/InfoRow';
import { Row, Stack } from '../common/Layout';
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
        <Row gap={10}>
          <Face person={user} size={48} />
          <Stack fill gap={1}>
            <AppText variant="section" color="onHero" numberOfLines={2}>
              {user.name}
            </AppText>
            <AppText color="onHeroSoft">{dotted(name, shortDate(plan.date))}</AppText>
          </Stack>
        </Row>
        {entryMode === 'qr' && <PassCode plan={plan} />}
      </Hero>
      <Card>
        <InfoRow icon="walk-outline" title={title} caption={gateInstructions || usually} />
      </Card>
    </>
  );
}
