import { useState } from 'react';
import { DISCARD_QUESTION } from '../../component/common/Sheet';
import { useConfirm } from '../../context/ConfirmContext';
import { idsOf } from './useFloors';

/**
 * What a floor's side panel shows: the chosen `spaces`, or the `draft` of a new one. While the
 * panel has reported `unsaved` changes, choosing something else asks first.
 */
export function useSelection(floor) {
  const confirm = useConfirm();
  const [{ ids, draft, version }, setChoice] = useState({ ids: new Set(), version: 0 });
  const [unsaved, setUnsaved] = useState(false);
  const has = ({ id }) => ids.has(id);
  const spaces = floor.spaces.filter(has);

  const show = (next, nextDraft) =>
    setChoice((last) => ({
      ids: new Set(idsOf(next)),
      draft: nextDraft,
      version: last.version + 1,
    }));

  async function choose(next, nextDraft) {
    const same = !draft && !nextDraft && next.length === spaces.length && next.every(has);
    if (!same && (!unsaved || (await confirm(DISCARD_QUESTION)))) show(next, nextDraft);
  }

  return {
    spaces,
    draft,
    version,
    unsaved,
    setUnsaved,
    has,
    show,
    choose,
    toggle: (some) =>
      choose(
        some.every(has)
          ? spaces.filter(({ id }) => !idsOf(some).includes(id))
          : [...spaces, ...some],
      ),
    placeDraft: (spot) => setChoice((last) => ({ ...last, draft: { ...last.draft, ...spot } })),
  };
}
