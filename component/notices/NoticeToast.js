import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { noticeLook } from '../../constants/notices';
import { Card } from '../common/Card';
import { InfoRow } from '../common/InfoRow';

/** The banner for a message that comes while the app is open. */
export function NoticeToast({ isVisible, props: { notice }, onPress }) {
  if (!isVisible) return null;
  const { kind, title, body } = notice;
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Card edge={noticeLook(kind).tone} label={`${title}. ${body}`} onPress={onPress}>
        <InfoRow {...noticeLook(kind)} title={title} caption={body} chevron />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  banner: {
    width: '94%',
    maxWidth: 480,
    borderRadius: theme.radius.card,
    boxShadow: `0 8px 28px -8px ${theme.colors.scrim}`,
  },
}));
