import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useSignIn } from '../../context/SignInContext';
import { createQueryClient } from '../../services/queryClient';

function OwnCache({ children }) {
  const [client] = useState(createQueryClient);
  useEffect(() => () => client.clear(), [client]);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}

/** Each account gets a cache of its own, in memory, so that nothing of one person shows to the next. */
export function AccountDataProvider({ children }) {
  return <OwnCache key={useSignIn().userId}>{children}</OwnCache>;
}
