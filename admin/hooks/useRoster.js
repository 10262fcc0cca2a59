import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useChange } from '../../hooks/useChange';
import * as api from '../api/rosterApi';
import { KEPT_FRESH } from './freshness';
import { useRemoval } from './useAffectedConsent';
import { useAsked } from './useAsked';
import { useDownload } from './useFiles';
import { changedFields } from './useSavingForm';
import { useTable } from './useTable';

// The admin may have changed their own name or role.
export const ROSTER_DATA = ['roster', 'account'];

const useRosterChange = (send, options) => useChange(send, { stale: ROSTER_DATA, ...options });

function useSave(row, post, patch, added) {
  const [opened] = useState(row);
  const edit = (fields) => patch(opened.id, changedFields(fields, opened));
  return useRosterChange(opened.id ? edit : post, {
    inline: true,
    done: opened.id ? 'Saved' : added,
  });
}

const useMatches = (kind, fetchPage, search) =>
  useQuery({
    queryKey: ['roster', kind, 'matches', search],
    queryFn: () => fetchPage(search),
    placeholderData: keepPreviousData,
  });

export const usePeopleTable = () =>
  useTable(['roster', 'people'], api.fetchPeople, {
    sort: 'name',
    show: 'active',
    teamId: undefined,
  });

export const useMatchingPeople = (search) => useMatches('people', api.fetchPeople, search);

export const usePerson = (id) =>
  useQuery({
    queryKey: ['roster', 'person', id],
    queryFn: () => api.fetchPerson(id),
    ...KEPT_FRESH,
  });

export const useSavePerson = (person) =>
  useSave(person, api.postPerson, api.patchPerson, 'Person added');

export const useDeactivate = () =>
  useRemoval(api.postDeactivation, { stale: ROSTER_DATA, done: 'Deactivated' });

export const useReactivate = () => useRosterChange(api.postReactivation, { done: 'Reactivated' });

export const useUnlinkSignOn = () =>
  useAsked(useRosterChange(api.deleteSignOnLink, { done: 'Unlinked' }));

export const useDownloadData = ({ id, email }) =>
  useDownload(`${email}.json`, () => api.fetchPersonalData(id));

export const useMailData = () =>
  useAsked(useChange(api.postDataMail, { stale: [], done: 'Copy sent' }));

export const useErase = (onDone) =>
  useAsked(useRosterChange(api.deletePerson, { done: 'Erased', onDone }));

export const useTeamsTable = () => useTable(['roster', 'teams'], api.fetchTeams, { sort: 'name' });

export const useMatchingTeams = (search) => useMatches('teams', api.fetchTeams, search);

export const useTeam = (id) =>
  useQuery({ queryKey: ['roster', 'team', id], queryFn: () => api.fetchTeam(id) });

export const useSaveTeam = (team) => useSave(team, api.postTeam, api.patchTeam, 'Team added');

export const useDeleteTeam = () =>
  useAsked(useRosterChange(api.deleteTeam, { done: 'Team deleted' }));
