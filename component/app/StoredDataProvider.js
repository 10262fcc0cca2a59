import { createPlanQueue } from '@hereabouts/domain/planQueue';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { useDevice } from '../../context/DeviceContext';
import { PlanQueueContext } from '../../context/PlanQueueContext';
import { useSignIn } from '../../context/SignInContext';
import { launch } from '../../hooks/launch';
import { sendPlanEdit, useQueueDelivery } from '../../hooks/useQueueDelivery';
import { createStoredCache, forgetStoredCache } from '../../services/storedCache';
import { AccountDataProvider } from './AccountDataProvider';

function OwnQueue({ userId, children }) {
  const client = useQueryClient();
  const [queue] = useState(() =>
    createPlanQueue({ storage: AsyncStorage, userId, send: (edit) => sendPlanEdit(client, edit) }),
  );
  const isOpen = useQueueDelivery(queue);
  const isRestoring = useIsRestoring();
  return <PlanQueueContext value={queue}>{isOpen && !isRestoring && children}</PlanQueueContext>;
}

function OwnStores({ userId, children }) {
  const [cache] = useState(() => createStoredCache(userId));
  const onRestored = () => launch(cache.client);
  return (
    <PersistQueryClientProvider {...cache} onSuccess={onRestored} onError={onRestored}>
      <OwnQueue userId={userId}>{children}</OwnQueue>
    </PersistQueryClientProvider>
  );
}

/** Keeps the signed-in person's cache and day-plan edits on the phone. */
export function StoredDataProvider({ children }) {
  const { status, userId } = useSignIn();
  const { geofences } = useDevice();

  useEffect(() => {
    // This runs at every signed-out start too, which makes up for a try that failed.
    if (status === 'signedOut') Promise.allSettled([forgetStoredCache(), geofences.stop()]);
  }, [status, geofences]);

  if (!userId) return <AccountDataProvider>{children}</AccountDataProvider>;
  return (
    <OwnStores key={userId} userId={userId}>
      {children}
    </OwnStores>
  );
}
