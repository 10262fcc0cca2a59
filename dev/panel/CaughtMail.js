import { useQuery } from '@tanstack/react-query';
import { AppText } from '../../component/common/AppText';
import { Callout } from '../../component/common/Callout';
import { Card } from '../../component/common/Card';
import { TitledSection } from '../../component/common/TitledSection';
import { TEST_LOGINS } from '../sample/logins';
import { devApi } from './devApi';

const useCaught = (path, limit, select) =>
  useQuery({
    queryKey: [path],
    queryFn: async () => (await devApi.get(path, { params: { limit } })).data.items,
    refetchInterval: 1000,
    retry: false,
    select,
  });

const asCard = ({ to, subject, text }, index) => (
  <Card key={index} gap={3} edge={index === 0 ? 'action' : 'neutral'}>
    <AppText variant="caption" color="textMuted">
      To {to}
    </AppText>
    <AppText variant="strong">{subject ?? text}</AppText>
    {subject && (
      <AppText variant="caption" color="textSoft">
        {text.split('\n')[0]}
      </AppText>
    )}
  </Card>
);

// Notices to the rest of the sample company would bury a sign-in code.
const isOfInterest = ({ to, text }) =>
  /\b\d{6}\b/.test(text) || TEST_LOGINS.some(({ email }) => to.includes(email));

export function CaughtMail() {
  const { data, isError } = useCaught('/mail', 300, (all) => all.filter(isOfInterest).slice(0, 2));
  return (
    <TitledSection title="Latest mail">
      {isError && <Callout message="The dev server isn't answering." />}
      {data?.length === 0 && (
        <Card>
          <AppText color="textSoft">Nothing yet. Sign-in codes arrive here.</AppText>
        </Card>
      )}
      {data?.map(asCard)}
    </TitledSection>
  );
}

export function CaughtTexts() {
  const { data } = useCaught('/sms', 1);
  return (
    data?.length > 0 && (
      <TitledSection title="Latest text message">{data.map(asCard)}</TitledSection>
    )
  );
}
