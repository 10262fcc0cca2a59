import { useId, useRef, useState } from 'react';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { Icon } from '../../../component/common/Icon';
import { PickedValue } from '../../../component/common/InputFrame';
import { Touchable } from '../../../component/common/Touchable';
import { BARE_BUTTON } from '../../styles/bareButton';
import { rem } from '../../styles/textSize';
import { TwoLines } from './TwoLines';

const STEPS = { ArrowDown: 1, ArrowUp: -1 };

// The browser draws a popover above everything, a dialog's edges included, and keeps it in place.
const UNDER_ITS_BUTTON = {
  positionAnchor: 'auto',
  positionArea: 'bottom span-right',
  positionTryFallbacks: 'flip-block, flip-inline, flip-block flip-inline',
  boxSizing: 'border-box',
  width: `max(anchor-size(width), ${rem(260)})`,
  maxHeight: '44vh',
  margin: '4px 0',
  padding: 6,
};

/** One choice in a DropDown, which closes when it is pressed. `words` are the props of TwoLines. */
export function Option({ selected, onChoose, ...words }) {
  function choose({ target }) {
    target.closest('[popover]').hidePopover();
    if (!selected) onChoose();
  }
  return (
    <Touchable
      role="option"
      aria-selected={selected}
      tabIndex={selected ? 0 : -1}
      onPress={choose}
      style={styles.option}
    >
      <TwoLines {...words} />
      {selected && <Icon name="checkmark" size={18} color="action" />}
    </Touchable>
  );
}

/**
 * A field that shows `text`, and opens its children below it. The arrow keys go through them.
 * Give a `height` to children that change, or the panel would jump about.
 */
export function DropDown({ label, text, invalid, height, children }) {
  const { colors, radius } = useUnistyles().theme;
  const id = useId();
  const button = useRef(null);
  const panel = useRef(null);
  const [open, setOpen] = useState(false);
  const stops = () => [...panel.current.querySelectorAll('input, [role=option]')];

  function pressKey(event) {
    if (STEPS[event.key] || (open && event.key === 'Escape')) event.preventDefault();
    if (!STEPS[event.key]) return;
    if (open) stops()[stops().indexOf(event.target) + STEPS[event.key]]?.focus();
    else button.current.click();
  }

  // A dialog closes when Escape comes up, so that is when this takes it.
  function releaseKey(event) {
    if (!open || event.key !== 'Escape') return;
    event.stopPropagation();
    panel.current.hidePopover();
  }

  function loseFocus({ currentTarget, relatedTarget }) {
    if (relatedTarget && !currentTarget.contains(relatedTarget)) panel.current.hidePopover();
  }

  function prepare({ newState }) {
    if (newState === 'open') setOpen(true);
    // The browser would give the focus back to whatever last had it, which may not be the button.
    else if (panel.current.contains(document.activeElement)) button.current.focus();
  }

  function settle({ newState }) {
    if (newState === 'closed') setOpen(false);
    else (panel.current.querySelector('input, [aria-selected=true]') ?? stops()[0]).focus();
  }

  return (
    <div onKeyDownCapture={pressKey} onKeyUp={releaseKey} onBlur={loseFocus}>
      <button
        ref={button}
        type="button"
        aria-label={`${label}: ${text}`}
        popoverTarget={id}
        style={{ ...BARE_BUTTON, display: 'block', width: '100%', borderRadius: radius.control }}
      >
        <PickedValue label={label} text={text} icon="chevron-down" invalid={invalid} />
      </button>
      <div
        ref={panel}
        id={id}
        popover="auto"
        onBeforeToggle={prepare}
        onToggle={settle}
        style={{
          ...UNDER_ITS_BUTTON,
          height,
          border: `1px solid ${colors.borderStrong}`,
          borderRadius: radius.control,
          background: colors.surface,
          boxShadow: `0 14px 32px -14px ${colors.scrim}`,
        }}
      >
        {open && children}
      </div>
    </div>
  );
}

const styles = StyleSheet.create((theme) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: theme.target,
    paddingVertical: 6,
    paddingHorizontal: 10,
    borderRadius: 8,
    _web: {
      outlineOffset: -2,
      outlineColor: theme.colors.action,
      _hover: { backgroundColor: theme.colors.neutralSoft },
    },
  },
}));
