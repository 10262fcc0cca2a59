import { StyleSheet } from 'react-native-unistyles';
import { useOffline } from '../../hooks/useOffline';
import { memoPressable } from '../../utils/memoPressable';
import { AppText } from './AppText';
import { Icon, Spinner } from './Icon';
import { Stack } from './Layout';
import { Shorthand } from './Shorthand';
import { Touchable } from './Touchable';

const KINDS = {
  primary: { background: 'fill', color: 'onFill' },
  soft: { background: 'actionSoft', color: 'action' },
  quiet: { background: 'neutralSoft', color: 'neutral' },
  danger: { background: 'dangerSoft', color: 'danger' },
  link: { color: 'action' },
  onHero: { background: 'paper', color: 'heroFrom' },
  glass: { background: 'heroGlass', color: 'onHero' },
};

const MUTED = { background: 'neutralSoft', color: 'textSoft' };
const MUTED_ON_HERO = { background: 'heroGlass', color: 'onHeroSoft' };

/**
 * `spoken` replaces the label for a screen reader, where the label alone says too little.
 * With `needsConnection` the button is disabled while offline, and says why.
 */
export function Button({
  label,
  spoken = label,
  kind = 'primary',
  icon,
  iconAfter,
  compact,
  fill,
  busy,
  disabled,
  needsConnection,
  onPress,
}) {
  const { background, color } = KINDS[kind];
  if (useOffline() && needsConnection && !busy) {
    const muted = kind === 'glass' ? MUTED_ON_HERO : MUTED;
    return (
      <Stack
        gap={0}
        accessible
        role="button"
        aria-disabled
        style={styles.unavailable(muted.background, compact, fill)}
      >
        <Shorthand spoken={`${spoken}.`}>
          <AppText variant="label" color={muted.color} centred>
            {label}
          </AppText>
        </Shorthand>
        <AppText variant="tag" color={muted.color} centred>
          {compact ? 'No connection' : 'Needs a connection'}
        </AppText>
      </Stack>
    );
  }
  return (
    <Touchable
      label={spoken}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={styles.button(background, compact, fill)}
    >
      {busy ? <Spinner color={color} /> : icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant={compact && !background ? 'label' : 'control'} color={color} centred>
        {label}
      </AppText>
      {iconAfter && <Icon name={iconAfter} size={18} color={color} />}
    </Touchable>
  );
}

export const IconButton = memoPressable(function IconButton({
  label,
  icon,
  kind = 'quiet',
  disabled,
  onPress,
}) {
  const { background, color } = KINDS[kind];
  return (
    <Touchable
      label={label}
      disabled={disabled}
      onPress={onPress}
      style={styles.square(background)}
    >
      <Icon name={icon} size={21} color={color} />
    </Touchable>
  );
});

const styles = StyleSheet.create((theme) => ({
  button: (background, compact, fill) => ({
    flexDirection: 'row',
    flexGrow: fill ? 1 : 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minWidth: theme.target,
    maxWidth: '100%',
    minHeight: compact ? theme.target : 50,
    paddingVertical: 8,
    paddingHorizontal: background ? 16 : 4,
    borderRadius: theme.radius.control,
    backgroundColor: background ? theme.colors[background] : 'transparent',
  }),
  unavailable: (background, compact, fill) => ({
    flexGrow: fill ? 1 : 0,
    justifyContent: 'center',
    minHeight: compact ? theme.target : 50,
    paddingVertical: 4,
    paddingHorizontal: 8,
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors[background],
  }),
  square: (background) => ({
    width: theme.target,
    height: theme.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.control,
    backgroundColor: background ? theme.colors[background] : 'transparent',
  }),
}));
