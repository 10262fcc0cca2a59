import { useQuery } from '@tanstack/react-query';
import { fetchAccount, patchProfile } from '../api/accountApi';
import { useChange } from './useChange';

export const useAccountQuery = (options) =>
  useQuery({ queryKey: ['account'], queryFn: fetchAccount, ...options });

/** `{ user, organisation, preference, sites }`. Always there on a signed-in screen. */
export const useAccount = () => useAccountQuery({ refetchOnMount: false }).data;

export const useSite = (siteId) => useAccount().sites.find(({ id }) => id === siteId);

export const useEditProfile = () => useChange(patchProfile, { stale: ['account'], inline: true });
