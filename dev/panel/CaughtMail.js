import { useQuery } from '@tanstack/react-query';
import { AppText } from '../../component/common/AppText';
import { Callout } from '../../component/common/Callout';
import { Card } from '../../component/common/Card';
import { Section } from '../../component/common/Section';
import { devApi } from './devApi';

export function CaughtMail() {
  const { data, isError } = useQuery({
    queryKey: ['mail'],
    queryFn: async () => (await devApi.get('/mail', { params: { limit: 2 } })).data.items,
    refetchInterval: 1000,
    retry: false,
  });
  return (
    <Section title="Latest mail">
      {isError && <Callout message="The dev server isn't answering." />}
      {data?.length === 0 && (
        <Card>
          <AppText color="textSoft">Nothing yet. Sign-in codes arrive here.</AppText>
        </Card>
      )}
      {data?.map(({ to, subject, text }, index) => (
        <Card key={index} gap={3} edge={index === 0 ? 'action' : 'neutral'}>
          <AppText variant="caption" color="textMuted">
            To {to}
          </AppText>
          <AppText variant="strong">{subject}</AppText>
          <AppText variant="caption" color="textSoft">
            {text.split('\n')[0]}
          </AppText>
        </Card>
      ))}
    </Section>
  );
}
