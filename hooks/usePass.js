import { PASS_RENEWAL_MS } from '@hereabouts/domain/schemas/entry';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { fetchPass } from '../api/entryApi';
import { refreshRoots } from './useChange';

const RETRY_MS = 5000;

const fetchOrCatchUp = ({ client }) =>
  fetchPass().catch((error) => {
    // The plan or the site has changed elsewhere.
    if (error.status === 422) refreshRoots(client, ['today', 'account']);
    throw error;
  });

/** Renews itself while its screen is in view, and at once on coming back to it. */
export const usePass = (plan) =>
  useQuery({
    // The server gives no pass for a plan that is still waiting, so its arrival asks afresh.
    queryKey: ['pass', plan.siteId, plan.date, Boolean(plan.waiting)],
    queryFn: fetchOrCatchUp,
    enabled: useIsFocused(),
    staleTime: 0,
    gcTime: 0,
    refetchInterval: ({ state }) => (state.error ? RETRY_MS : PASS_RENEWAL_MS),
  });
