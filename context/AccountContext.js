import { useQuery } from '@tanstack/react-query';
import { createContext } from 'react';
import { fetchAccount } from '../api/accountApi';

export const ACCOUNT_QUERY = { queryKey: ['account'], queryFn: fetchAccount };

export const AccountContext = createContext();

/** Most rows and cards read the account, and a query observer for each would slow every screen. */
export function AccountProvider({ children }) {
  const { data } = useQuery({ ...ACCOUNT_QUERY, enabled: false });
  return <AccountContext value={data}>{children}</AccountContext>;
}
