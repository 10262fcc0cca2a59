import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useChange } from '../../hooks/useChange';
import * as api from '../api/sitesApi';
import { KEPT_FRESH } from './freshness';
import { useAffectedConsent, useRemoval } from './useAffectedConsent';
import { useAsked } from './useAsked';
import { changedFields } from './useSavingForm';

export const LAYOUT_DATA = ['layout', 'account'];

export const useLayoutChange = (send, options) =>
  useChange(send, { stale: LAYOUT_DATA, ...options });

export const useSites = () =>
  useQuery({
    queryKey: ['layout', 'sites'],
    queryFn: api.fetchSites,
    select: ({ items }) => items,
    ...KEPT_FRESH,
  });

export function useSaveSite(site, onDone) {
  const [opened] = useState(site);
  const patch = useAffectedConsent(api.patchSite);
  function edit({ policy, lat, lng, ...fields }) {
    const moved = lat !== opened.lat || lng !== opened.lng;
    return patch({
      id: opened.id,
      ...changedFields(fields, opened),
      ...(moved && { lat, lng }),
      policy: changedFields(policy, opened.policy),
    });
  }
  return useLayoutChange(opened.id ? edit : api.postSite, {
    inline: true,
    done: opened.id ? 'Saved' : 'Site added',
    onDone,
  });
}

export const useDeleteSite = (onDone) =>
  useRemoval(api.deleteSite, { stale: LAYOUT_DATA, done: 'Site deleted', onDone });

export const useCloseSite = (siteId) =>
  useLayoutChange(
    useAffectedConsent((closure) => api.postClosure({ siteId, ...closure })),
    { inline: true, done: 'Closed days added' },
  );

export const useReopenSite = () => useLayoutChange(api.deleteClosure, { done: 'Open again' });

export const useGateKeys = (siteId) =>
  useQuery({
    queryKey: ['layout', 'gateKeys', siteId],
    queryFn: () => api.fetchGateKeys(siteId),
    ...KEPT_FRESH,
  });

export const useMakeGateKey = (onDone) =>
  useLayoutChange(api.postGateKey, { inline: true, onDone });

export const useRevokeGateKey = () =>
  useAsked(useLayoutChange(api.deleteGateKey, { done: 'Key revoked' }));
