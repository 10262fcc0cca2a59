import { useQuery } from '@tanstack/react-query';
import { useContext } from 'react';
import { patchProfile, putPreferences } from '../api/accountApi';
import { ACCOUNT_QUERY, AccountContext } from '../context/AccountContext';
import { withData } from '../services/queryClient';
import { SCHEDULE_DATA, useChange } from './useChange';

/** `{ user, organisation, preference, sites }`. Always there on a signed-in screen. */
export const useAccount = () => useContext(AccountContext);

/** Fetches the account. It has `data` only once `useAccount` has it too. */
export const useAccountQuery = () => withData(useQuery(ACCOUNT_QUERY), useAccount());

export const useSite = (siteId) => useAccount().sites.find(({ id }) => id === siteId);

/** Default hours, suggestions and lists of people all follow from the account. */
export const ACCOUNT_DATA = ['account', ...SCHEDULE_DATA];

export const useEditProfile = (options) =>
  useChange(patchProfile, { stale: ACCOUNT_DATA, inline: true, ...options });

export const useEditPreference = (options) =>
  useChange(putPreferences, { stale: ACCOUNT_DATA, ...options });
