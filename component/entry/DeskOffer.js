import { timeIn } from '@hereabouts/domain/time';
import { spaceTitle } from '@hereabouts/domain/wording';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { InfoRow } from '../common/InfoRow';

function actionFor({ space, movesFrom }) {
  if (!movesFrom) return 'Book it and check in';
  return movesFrom.id === space.id ? 'Start now and check in' : 'Move here and check in';
}

/** A scanned desk that could not be checked in to, but is free. `refusal` says why it could not. */
export function DeskOffer({ refusal: { offer, message }, busy, onAccept }) {
  const { space, site, endAt, movesFrom } = offer;
  const leaves = movesFrom && movesFrom.id !== space.id;
  return (
    <Card edge="success">
      <View accessible role="alert" aria-live="assertive">
        <InfoRow
          icon="desktop-outline"
          tone="success"
          title={`Sit here until ${timeIn(endAt, site.timezone)}?`}
          caption={message}
        />
      </View>
      <Button label={actionFor(offer)} needsConnection busy={busy} onPress={onAccept} />
      {leaves && (
        <AppText variant="caption" color="textSoft" centred>
          {`${spaceTitle(movesFrom)} will be free for someone else.`}
        </AppText>
      )}
    </Card>
  );
}
