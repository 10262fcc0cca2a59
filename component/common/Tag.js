import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function Tag({ label, icon, tone = 'neutral' }) {
  return (
    <View style={styles.tag(tone)}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <AppText variant="tag" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tag: (tone) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingVertical: 4,
    paddingHorizontal: 10,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors[`${tone}Soft`],
  }),
}));
