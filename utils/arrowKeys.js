import { Platform } from 'react-native';

const STEPS = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

/** The `onKeyDown` of a group of radios or tabs. Gives the one that it moved the focus to. */
export function focusByArrows(event) {
  const step = STEPS[event.key];
  // With these keys held, an arrow leads through the browser's history.
  if (!step || event.altKey || event.metaKey) return undefined;
  event.preventDefault();
  const choices = [...event.currentTarget.querySelectorAll('[role=radio], [role=tab]')];
  const next = choices.at((choices.indexOf(event.target) + step) % choices.length);
  next.focus();
  return next;
}

export const chooseByArrows = (event) => focusByArrows(event)?.click();

/** The `tabIndex` of a radio or a tab. In a browser Tab stops once in a group, and arrows go on. */
export const tabIndexInGroup = (isStop) => (isStop || Platform.OS !== 'web' ? 0 : -1);
