import { movedTogether } from '@hereabouts/domain/floorMap';
import { MAX_PLAN_MB } from '@hereabouts/domain/schemas/sites';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { showFailure } from '../../utils/toast';
import * as api from '../api/sitesApi';
import { pickFile, readFile } from '../utils/files';
import { useAffectedConsent } from './useAffectedConsent';
import { useLayoutChange } from './useSites';

const floorKey = (id) => ['layout', 'floor', id];

export const useFloor = (id) =>
  useQuery({ queryKey: floorKey(id), queryFn: () => api.fetchFloor(id), staleTime: 0 });

export const useSaveFloor = ({ id }, onDone) =>
  useLayoutChange((fields) => (id ? api.patchFloor(id, fields) : api.postFloor(fields)), {
    inline: true,
    done: id ? 'Saved' : 'Floor added',
    onDone,
  });

export const useDeleteFloor = () =>
  useLayoutChange(useAffectedConsent(api.deleteFloor), { done: 'Floor deleted' });

export function useUploadPlan(floor) {
  async function upload() {
    const file = await pickFile('image/png,image/jpeg,image/webp');
    return file && api.putPlan(floor.id, await readFile(file, MAX_PLAN_MB));
  }
  return useLayoutChange(upload, { done: 'Plan uploaded' });
}

export const useRemovePlan = () => useLayoutChange(api.deletePlan, { done: 'Plan removed' });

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
  useLayoutChange(
    useAffectedConsent((body) => api.deleteSpaces(floor.id, body)),
    { done: 'Deleted' },
  );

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
      // An earlier refresh would pull the markers back while later moves are on their way.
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
