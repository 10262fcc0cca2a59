import { fetchResources } from '../../api/servicesApi';
import { useChange } from '../../hooks/useChange';
import {
  deleteResource,
  deleteService,
  fetchQueue,
  fetchServiceTable,
  postRequestClosing,
  saveResource,
  saveService,
} from '../api/workplaceApi';
import { useAsked } from './useAsked';
import { useTable } from './useTable';

const SERVICE_DATA = ['services', 'serviceRequests'];

export const useServiceTable = () =>
  useTable(['services', 'table'], fetchServiceTable, { sort: 'name' });

export const useSaveService = (id) =>
  useChange((fields) => saveService(id, fields), {
    stale: SERVICE_DATA,
    done: 'Service saved',
    inline: true,
  });

export const useDeleteService = () =>
  useAsked(useChange(deleteService, { stale: SERVICE_DATA, done: 'Service deleted' }));

export const useQueueTable = () =>
  useTable(['serviceRequests', 'table'], fetchQueue, {
    sort: 'sent',
    order: 'desc',
    state: 'open',
    serviceId: undefined,
  });

export const useCloseRequest = (id) =>
  useChange((closing) => postRequestClosing(id, closing), {
    stale: SERVICE_DATA,
    done: 'Request closed',
    inline: true,
  });

export const useResourceTable = () =>
  useTable(['resources', 'table'], fetchResources, { sort: 'category' });

export const useSaveResource = (id) =>
  useChange((fields) => saveResource(id, fields), {
    stale: ['resources'],
    done: 'Resource saved',
    inline: true,
  });

export const useDeleteResource = () =>
  useAsked(useChange(deleteResource, { stale: ['resources'], done: 'Resource deleted' }));
