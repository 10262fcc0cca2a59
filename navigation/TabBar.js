import { memo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '../component/common/AppText';
import { Icon } from '../component/common/Icon';
import { Touchable } from '../component/common/Touchable';
import { chooseByArrows } from '../utils/arrowKeys';

const Tab = memo(function Tab({ name, params, icon, selected, navigation }) {
  const color = selected ? 'action' : 'textMuted';
  return (
    <Touchable
      role="tab"
      label={name}
      aria-selected={selected}
      onPress={() => navigation.navigate(name, params)}
      style={styles.tab}
    >
      <Icon name={selected ? icon : `${icon}-outline`} size={24} color={color} />
      <AppText variant="tag" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {name}
      </AppText>
    </Touchable>
  );
});

export function TabBar({ state, descriptors, navigation }) {
  return (
    <View role="tablist" onKeyDown={chooseByArrows} style={styles.bar}>
      {state.routes.map(({ key, name, params }, index) => (
        <Tab
          key={key}
          icon={descriptors[key].options.tabIcon}
          selected={index === state.index}
          {...{ name, params, navigation }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingBottom: runtime.insets.bottom,
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  tab: { flex: 1, maxWidth: 136, alignItems: 'center', gap: 2, paddingVertical: 9 },
}));
