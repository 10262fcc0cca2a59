import { Pressable, Switch } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { InfoRow } from './InfoRow';
import { Row } from './Layout';

/** An on-or-off input. A tap on its words counts as one on the switch. */
export function SwitchRow({ label, caption, icon, tone, value, disabled, onChange }) {
  const { colors } = useUnistyles().theme;
  return (
    <Row>
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.words}
      >
        <InfoRow icon={icon} tone={tone} title={label} caption={caption} />
      </Pressable>
      <Switch
        accessibilityLabel={label}
        value={Boolean(value)}
        disabled={disabled}
        onValueChange={onChange}
        trackColor={{ false: colors.borderStrong, true: colors.fill }}
        ios_backgroundColor={colors.borderStrong}
        thumbColor={colors.onFill}
        activeThumbColor={colors.onFill}
      />
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  words: { flex: 1, minHeight: theme.target, justifyContent: 'center' },
}));
