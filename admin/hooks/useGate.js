import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { setBearer } from '../../api/http';
import { useDevice } from '../../context/DeviceContext';
import { useChange } from '../../hooks/useChange';
import * as api from '../api/gateApi';
import { KEPT_FRESH } from './freshness';
import { useTable } from './useTable';

const STORE_KEY = 'hereabouts.gateKey';
// An old "Admit" must not be taken for the next person's.
const VERDICT_SHOWN_MS = 15_000;

/** The gate key that this browser keeps. It is the bearer of every call while it is held. */
export function useGateKey() {
  const { secureStore } = useDevice();
  const client = useQueryClient();
  const held = useQuery({
    queryKey: ['gateKey'],
    staleTime: Infinity,
    async queryFn() {
      const token = await secureStore.read(STORE_KEY);
      setBearer(token ? { token } : null);
      return Boolean(token);
    },
  });
  const open = useMutation({
    async mutationFn({ key }) {
      const gate = await api.tryGateKey(key);
      await secureStore.write(STORE_KEY, key);
      client.removeQueries({ queryKey: ['gate'] });
      client.setQueryData(['gate'], gate);
      await held.refetch();
    },
  });
  return { held, open, forget: () => secureStore.remove(STORE_KEY).then(() => held.refetch()) };
}

export const useGate = () =>
  useQuery({ queryKey: ['gate'], queryFn: api.fetchGate, ...KEPT_FRESH });

export const useRollTable = (siteId) =>
  useTable(['gate', 'roll', siteId], (view) => api.fetchRollPage(siteId, view), {
    sort: 'name',
    show: 'all',
  });

export const useWholeRoll = () => useChange(api.fetchRoll, { stale: [] });

/** Asks about `{ token }` or `{ userId }`. Only the latest answer shows, and not for long. */
export function useAdmission(siteId) {
  const client = useQueryClient();
  const admission = useMutation({
    mutationFn: ({ token, userId }) =>
      // Caps Lock turns a keyboard scanner's capitals into small letters.
      userId ? api.postAdmission(siteId, userId) : api.postPass(siteId, token.toUpperCase()),
    onSettled: () => void client.invalidateQueries({ queryKey: ['gate'] }),
  });
  const { data, error, reset } = admission;
  const answer = data ?? error;
  useEffect(() => {
    const timer = answer && setTimeout(reset, VERDICT_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [answer, reset]);
  return admission;
}
