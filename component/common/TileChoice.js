import { StyleSheet } from 'react-native-unistyles';
import { chooseByArrows, tabIndexInGroup } from '../../utils/arrowKeys';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

/** `looks` gives each value its label and an icon that also comes in outline. */
export function TileChoice({ label, looks, value, onChange }) {
  return (
    <Row gap={10} align="stretch" role="radiogroup" aria-label={label} onKeyDown={chooseByArrows}>
      {Object.entries(looks).map(([option, look]) => {
        const selected = option === value;
        const color = selected ? 'action' : 'text';
        return (
          <Touchable
            key={option}
            role="radio"
            label={look.label}
            aria-checked={selected}
            tabIndex={tabIndexInGroup(selected)}
            onPress={() => onChange(option)}
            style={styles.tile(selected)}
          >
            <Icon name={selected ? look.icon : `${look.icon}-outline`} size={24} color={color} />
            <AppText variant="control" color={color} maxFontSizeMultiplier={1.2}>
              {look.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: (selected) => ({
    flex: 1,
    gap: 4,
    minHeight: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: selected ? 2 : 1,
    borderColor: selected ? theme.colors.action : theme.colors.border,
    borderRadius: theme.radius.control,
    backgroundColor: selected ? theme.colors.actionSoft : theme.colors.surface,
  }),
}));
