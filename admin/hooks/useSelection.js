import { useState } from 'react';
import { DISCARD_QUESTION } from '../../constants/discardQuestion';
import { useConfirm } from '../../context/ConfirmContext';
import { idsOf } from './useFloors';

/**
 * What a floor's side panel shows: the chosen `spaces`, or the `draft` of a new one. While the
 * panel has reported `unsaved` changes, choosing something else asks first. A space that is
 * `opened` also takes the keyboard to its form.
 */
export function useSelection(floor) {
  const confirm = useConfirm();
  const [{ ids, draft, opened, version }, setChoice] = useState({ ids: new Set(), version: 0 });
  const [unsaved, setUnsaved] = useState(false);
  const has = ({ id }) => ids.has(id);
  const spaces = floor.spaces.filter(has);

  const show = (next, more) =>
    setChoice((last) => ({
      ids: new Set(idsOf(next)),
      ...more,
      version: last.version + 1,
    }));

  async function choose(next, more) {
    const same = !draft && !more && next.length === spaces.length && next.every(has);
    if (!same && (!unsaved || (await confirm(DISCARD_QUESTION)))) show(next, more);
  }

  return {
    spaces,
    draft,
    opened,
    version,
    unsaved,
    setUnsaved,
    has,
    show,
    choose,
    open: (space) => choose([space], { opened: true }),
    startDraft: (fields) => choose([], { draft: fields }),
    toggle: (some) =>
      choose(
        some.every(has)
          ? spaces.filter(({ id }) => !idsOf(some).includes(id))
          : [...spaces, ...some],
      ),
    placeDraft: (spot) => setChoice((last) => ({ ...last, draft: { ...last.draft, ...spot } })),
  };
}
