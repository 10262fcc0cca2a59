import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/Button';

export function Bell({ unread = 0 }) {
  const navigation = useNavigation();
  return (
    <View>
      <IconButton
        label={unread > 0 ? `Inbox, ${unread} unread` : 'Inbox'}
        icon="notifications-outline"
        onPress={() => navigation.navigate('Inbox')}
      />
      {unread > 0 && (
        <View aria-hidden style={styles.count}>
          <AppText variant="tag" color="surface" maxFontSizeMultiplier={1.2} numberOfLines={1}>
            {unread > 99 ? '99+' : unread}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  count: {
    position: 'absolute',
    top: -6,
    right: -5,
    minWidth: 20,
    alignItems: 'center',
    paddingVertical: 2,
    paddingHorizontal: 5,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.danger,
    pointerEvents: 'none',
  },
}));
