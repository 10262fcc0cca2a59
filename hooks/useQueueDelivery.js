import { isWaiting } from '@hereabouts/domain/planQueue';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { isOnline, onConnectionChange } from '../api/connection';
import { putDayPlan } from '../api/dayPlansApi';
import { recheckAccount } from '../services/queryClient';
import { SCHEDULE_DATA, refreshRoots } from './useChange';
import { weekKey } from './useDayPlans';

const RETRY_MS = 15_000;

// Without this the day would fall back to its old plan between leaving the queue and the refetch.
function showPlan(client, plan) {
  const swap = (day) => (day.date === plan.date ? plan : day);
  client.setQueryData(
    weekKey(plan.date),
    (week) => week && { ...week, items: week.items.map(swap) },
  );
  client.setQueryData(['today'], (today) => today && { ...today, plan: swap(today.plan) });
}

export async function sendPlanEdit(client, edit) {
  try {
    const plan = await putDayPlan(edit);
    showPlan(client, plan);
    refreshRoots(client, SCHEDULE_DATA);
    return plan;
  } catch (error) {
    recheckAccount(client, error);
    if ([409, 422].includes(error.status)) refreshRoots(client, SCHEDULE_DATA);
    throw error;
  }
}

/** Opens the queue and sends from it whenever that may work. True once it has been read. */
export function useQueueDelivery(queue) {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    const send = () => isOnline() && queue.flush();
    const start = () => {
      setIsOpen(true);
      send();
    };
    // Every flush reads the store again, so one failed read need not keep the app shut.
    queue.open().then(start, start);
    const timer = setInterval(() => queue.entries().some(isWaiting) && send(), RETRY_MS);
    const stops = [onConnectionChange(send), focusManager.subscribe(send), queue.close];
    return () => {
      clearInterval(timer);
      for (const stop of stops) stop();
    };
  }, [queue]);
  return isOpen;
}
