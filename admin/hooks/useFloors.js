import { movedTogether } from '@hereabouts/domain/floorMap';
import { MAX_PLAN_MB } from '@hereabouts/domain/schemas/sites';
import { useIsMutating, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { showFailure } from '../../utils/toast';
import * as api from '../api/sitesApi';
import { pickFile, readFile } from '../utils/files';
import { KEPT_FRESH } from './freshness';
import { useAffectedConsent, useRemoval } from './useAffectedConsent';
import { useAsked } from './useAsked';
import { LAYOUT_DATA, useLayoutChange } from './useSites';

const floorKey = (id) => ['layout', 'floor', id];

export function useFloor(id) {
  const queryKey = floorKey(id);
  // A refresh would pull the markers back while their moves are on the way.
  const moving = useIsMutating({ mutationKey: queryKey }) > 0;
  return useQuery({
    queryKey,
    queryFn: () => api.fetchFloor(id),
    ...(!moving && KEPT_FRESH),
  });
}

export const useSaveFloor = ({ id }, onDone) =>
  useLayoutChange((fields) => (id ? api.patchFloor(id, fields) : api.postFloor(fields)), {
    inline: true,
    done: id ? 'Saved' : 'Floor added',
    onDone,
  });

export const useDeleteFloor = () =>
  useRemoval(api.deleteFloor, { stale: LAYOUT_DATA, done: 'Floor deleted' });

export function useUploadPlan(floor) {
  async function upload() {
    const file = await pickFile('image/png,image/jpeg,image/webp');
    return file && api.putPlan(floor.id, await readFile(file, MAX_PLAN_MB));
  }
  return useLayoutChange(upload, { done: 'Plan uploaded' });
}

export const useRemovePlan = () =>
  useAsked(useLayoutChange(api.deletePlan, { done: 'Plan removed' }));

export const useAddSpace = (floor, { type, deskIds }, onDone) =>
  useLayoutChange((fields) => api.postSpace(floor.id, { ...fields, type, deskIds }), {
    inline: true,
    done: 'Added',
    onDone,
  });

export const useAddDeskGrid = (floor, onDone) =>
  useLayoutChange((grid) => api.postDeskGrid(floor.id, grid), {
    inline: true,
    done: 'Desks added',
    onDone,
  });

export const idsOf = (spaces) => spaces.map(({ id }) => id);

/** `toEdit` turns what the mutation is given into the changes to make to all of `spaces`. */
export function useEditSpaces(floor, spaces, toEdit, options) {
  const patch = useAffectedConsent((body) => api.patchSpaces(floor.id, body));
  return useLayoutChange((given) => patch({ ids: idsOf(spaces), ...toEdit(given) }), {
    done: 'Saved',
    ...options,
  });
}

export const useDeleteSpaces = (floor) =>
  useRemoval((body) => api.deleteSpaces(floor.id, body), { stale: LAYOUT_DATA, done: 'Deleted' });

/** Gives `move(spaces, by)`. It shows at once, and moves are sent one after another. */
export function useMoveSpaces(floor) {
  const client = useQueryClient();
  const queryKey = floorKey(floor.id);
  const { mutate } = useMutation({
    mutationKey: queryKey,
    scope: { id: floor.id },
    mutationFn: (body) => api.patchSpaces(floor.id, body),
    onError: (error) => showFailure(error),
    onSettled() {
      // Only the last of several moves refreshes.
      if (client.isMutating({ mutationKey: queryKey }) === 1)
        client.invalidateQueries({ queryKey });
    },
  });
  return (spaces, moveBy) => {
    const moved = new Map(movedTogether(spaces, moveBy).map((space) => [space.id, space]));
    client.cancelQueries({ queryKey });
    client.setQueryData(queryKey, (shown) => ({
      ...shown,
      spaces: shown.spaces.map((space) => moved.get(space.id) ?? space),
    }));
    mutate({ ids: idsOf(spaces), moveBy });
  };
}
