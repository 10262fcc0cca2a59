import { useQuery } from '@tanstack/react-query';
import { fetchTeamDays } from '../api/bookingsApi';
import { useAccount } from './useAccount';

/** The sites at which this person could book a team day. */
export function useTeamDaySites() {
  const { user, sites } = useAccount();
  return user.role === 'lead' ? sites.filter((site) => site.featuresByType.team_block) : [];
}

export const useTeamDays = (siteId) =>
  useQuery({
    queryKey: ['spaces', 'teamDays', siteId],
    queryFn: () => fetchTeamDays(siteId),
    staleTime: 0,
  });
