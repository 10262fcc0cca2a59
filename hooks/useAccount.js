import { useQuery } from '@tanstack/react-query';
import { fetchAccount, patchProfile, putPreferences } from '../api/accountApi';
import { SCHEDULE_DATA, useChange } from './useChange';

export const useAccountQuery = (options) =>
  useQuery({ queryKey: ['account'], queryFn: fetchAccount, ...options });

/** `{ user, organisation, preference, sites }`. Always there on a signed-in screen. */
export const useAccount = () => useAccountQuery({ refetchOnMount: false }).data;

export const useSite = (siteId) => useAccount().sites.find(({ id }) => id === siteId);

/** Default hours, suggestions and lists of people all follow from the account. */
export const ACCOUNT_DATA = ['account', ...SCHEDULE_DATA];

export const useEditProfile = (options) =>
  useChange(patchProfile, { stale: ACCOUNT_DATA, inline: true, ...options });

export const useEditPreference = (options) =>
  useChange(putPreferences, { stale: ACCOUNT_DATA, ...options });
