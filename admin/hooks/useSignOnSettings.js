import { useMutation, useQuery } from '@tanstack/react-query';
import { useDevice } from '../../context/DeviceContext';
import { useChange } from '../../hooks/useChange';
import { useBrowserSignOn } from '../../hooks/useSignInSteps';
import * as api from '../api/organisationApi';
import { KEPT_FRESH } from './freshness';
import { useAsked } from './useAsked';

// New credentials unlink everyone.
const stale = ['signOn', 'roster'];

export const useSignOnSettings = () =>
  useQuery({ queryKey: ['signOn'], queryFn: api.fetchSignOn, ...KEPT_FRESH });

export const useSaveSignOn = (onDone) =>
  useChange(api.putSignOn, { stale, done: 'Saved', inline: true, onDone });

export const useSwitchSignOn = () => useChange(api.patchSignOn, { stale, done: 'Saved' });

export const useRemoveSignOn = () =>
  useAsked(useChange(api.deleteSignOn, { stale, done: 'Provider removed' }));

/** The page leaves for the provider, and finishes the trial when it has loaded again. */
export function useSignOnTrial() {
  const { signOn } = useDevice();
  const finish = useChange(api.postTrialFinish, { stale, done: 'Trial passed', inline: true });
  const visit = useBrowserSignOn('trial', finish.mutate);
  const start = useMutation({
    mutationFn: () => api.postTrial(signOn.returnAddress()),
    onMutate: finish.reset,
    onSuccess: (attempt) => visit.mutateAsync(attempt),
  });
  return {
    start: start.mutate,
    reset: () => [start, finish].forEach(({ reset }) => reset()),
    busy: start.isPending || finish.isPending,
    error: start.error ?? finish.error,
  };
}
