import { gistOf } from '@hereabouts/domain/serviceAnswers';
import { dateAndTime } from '@hereabouts/domain/wording';
import { REQUEST_STATE } from '../../constants/workplace';
import { useAccount } from '../../hooks/useAccount';
import { AppText } from '../common/AppText';
import { Callout } from '../common/Callout';
import { Card } from '../common/Card';
import { Row, Stack } from '../common/Layout';
import { Tag } from '../common/Tag';

export function OwnRequestCard({ request, onPress }) {
  const state = REQUEST_STATE[request.state];
  const sent = `Sent ${dateAndTime(request.createdAt, useAccount().organisation.timezone)}`;
  return (
    <Card
      edge={state.tone}

      onPress={onPress}
    >
      <Stack gap={3}>
        <Row wrap gap={6} justify="space-between">
          <AppText variant="strong">{request.service.name}</AppText>
          <Tag {...state} />
        </Row>
        <AppText color="textSoft" numberOfLines={2}>
          {gistOf(request)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {sent}
        </AppText>
      </Stack>
      <Callout tone="neutral" icon="chatbubble-ellipses" message={request.reply} />
    </Card>
  );
}
