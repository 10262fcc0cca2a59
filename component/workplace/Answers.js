import { answersOf } from '@hereabouts/domain/serviceAnswers';
import { AppText } from '../common/AppText';
import { Callout } from '../common/Callout';
import { Stack } from '../common/Layout';

/** What a request asked for, and the reply if it has one. */
export function Answers({ request }) {
  return (
    <Stack gap={10}>
      {answersOf(request).map(({ key, label, answer }) => (
        <Stack key={key} gap={1}>
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
          <AppText variant="lead" selectable>
            {answer}
          </AppText>
        </Stack>
      ))}
      <Callout tone="action" icon="chatbubble-ellipses" message={request.reply} />
    </Stack>
  );
}
