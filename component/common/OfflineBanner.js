import { isWaiting } from '@hereabouts/domain/planQueue';
import { counted } from '@hereabouts/domain/wording';
import { useWindowDimensions } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useQueuedEdits } from '../../context/PlanQueueContext';
import { useOffline } from '../../hooks/useOffline';
import { isLargeText } from '../../styles/largeText';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

export function OfflineBanner() {
  const waiting = useQueuedEdits().filter(isWaiting).length;
  const large = isLargeText(useWindowDimensions());
  if (!useOffline()) return null;
  const detail =
    waiting > 0 ? `${counted(waiting, 'change')} waiting` : !large && 'Showing what you last saw';
  return (
    <Row wrap gap={6} justify="center" accessible aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline" size={16} color="warning" />
      <AppText variant="label" color="warning" maxFontSizeMultiplier={1.5}>
        Offline
      </AppText>
      {detail && (
        <AppText variant="caption" color="warning" maxFontSizeMultiplier={1.5}>
          {detail}
        </AppText>
      )}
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
