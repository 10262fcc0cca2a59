import { personalToday } from '@hereabouts/domain/planRules';
import { useQuery } from '@tanstack/react-query';
import { fetchToday } from '../api/dayPlansApi';
import { useAccount } from './useAccount';
import { useNow } from './useNow';

export const useToday = (options) =>
  useQuery({ queryKey: ['today'], queryFn: fetchToday, ...options });

/** The person's own date, by the server's clock and never by the phone's zone. */
export function useTodayDate() {
  const plan = useToday({ enabled: false }).data?.plan;
  return personalToday({ ...useAccount(), plans: plan ? [plan] : [] }, useNow());
}
