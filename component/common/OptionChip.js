import { StyleSheet } from 'react-native-unistyles';
import { chooseByArrows, tabIndexInGroup } from '../../utils/arrowKeys';
import { memoPressable } from '../../utils/memoPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

export const OptionChip = memoPressable(function OptionChip({
  label,
  icon,
  selected,
  role = 'button',
  ...rest
}) {
  const color = selected ? 'onFill' : 'textSoft';
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={styles.chip(selected)}
      {...rest}
    >
      {icon && <Icon name={icon} size={15} color={color} />}
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
});

/** One of `options`, each `{ value, label }`; or, with `multiple`, a list of them. */
export function ChipGroup({ label, options, value, multiple, onChange }) {
  const isOn = (option) => (multiple ? value.includes(option) : value === option);
  const toggled = (option) =>
    isOn(option) ? value.filter((other) => other !== option) : [...value, option];
  const tabStop = options.find((option) => isOn(option.value)) ?? options[0];
  return (
    <Row
      wrap
      gap={8}
      role={multiple ? 'group' : 'radiogroup'}
      aria-label={label}
      onKeyDown={multiple ? undefined : chooseByArrows}
    >
      {options.map(({ value: option, ...chip }) => (
        <OptionChip
          key={String(option)}
          role={multiple ? 'checkbox' : 'radio'}
          selected={isOn(option)}
          tabIndex={tabIndexInGroup(multiple || option === tabStop.value)}
          onPress={() => onChange(multiple ? toggled(option) : option)}
          {...chip}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  chip: (selected) => ({
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: theme.target,
    maxWidth: '100%',
    minHeight: theme.target,
    paddingVertical: 8,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: theme.target / 2,
    borderColor: selected ? theme.colors.fill : theme.colors.border,
    backgroundColor: selected ? theme.colors.fill : theme.colors.surface,
  }),
}));
