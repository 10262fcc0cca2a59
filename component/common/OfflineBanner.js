import { isWaiting } from '@hereabouts/domain/planQueue';
import { counted } from '@hereabouts/domain/wording';
import { StyleSheet } from 'react-native-unistyles';
import { useQueuedEdits } from '../../context/PlanQueueContext';
import { useOffline } from '../../hooks/useOffline';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

export function OfflineBanner() {
  const waiting = useQueuedEdits().filter(isWaiting).length;
  if (!useOffline()) return null;
  return (
    <Row wrap gap={6} justify="center" accessible aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline" size={16} color="warning" />
      <AppText variant="label" color="warning">
        Offline
      </AppText>
      <AppText variant="caption" color="warning">
        {waiting > 0 ? `${counted(waiting, 'change')} waiting` : 'Showing what you last saw'}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  banner: {
    paddingVertical: 7,
    paddingHorizontal: theme.gutter,
    backgroundColor: theme.colors.warningSoft,
  },
}));
