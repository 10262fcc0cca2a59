import { keepPreviousData, useQuery } from '@tanstack/react-query';
import {
  fetchOwnRequests,
  fetchResources,
  fetchService,
  fetchCatalogue,
  postRequest,
  postRequestCancel,
} from '../api/servicesApi';
import { useChange } from './useChange';
import { usePagedQuery } from './usePagedQuery';

export const useServiceList = () => usePagedQuery(['services', 'list'], fetchCatalogue, {});

export const useService = (id) =>
  useQuery({ queryKey: ['services', 'one', id], queryFn: () => fetchService(id) });

export const useOwnRequests = () => usePagedQuery(['serviceRequests', 'own'], fetchOwnRequests, {});

// A refusal can mean that the form has changed, so the services are read again too.
export const useSendRequest = () =>
  useChange(postRequest, {
    stale: ['serviceRequests', 'services'],
    done: 'Request sent',
    inline: true,
  });

export const useCancelRequest = () =>
  useChange(postRequestCancel, { stale: ['serviceRequests'], done: 'Request cancelled' });

export const useResourceList = (q) =>
  usePagedQuery(
    ['resources', 'list'],
    fetchResources,
    { q },
    { placeholderData: keepPreviousData },
  );
