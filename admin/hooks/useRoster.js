import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useChange } from '../../hooks/useChange';
import * as api from '../api/rosterApi';
import { useAffectedConsent } from './useAffectedConsent';
import { useDownload } from './useFiles';
import { useTable } from './useTable';

// The admin may have changed their own name or role.
export const ROSTER_DATA = ['roster', 'account'];

const useRosterChange = (send, options) => useChange(send, { stale: ROSTER_DATA, ...options });

/** An edit sends only what was changed in the form, so that it cannot undo another admin's. */
function useSave(row, post, patch, added) {
  const [opened] = useState(row);
  const edit = (fields) =>
    patch(
      opened.id,
      Object.fromEntries(Object.entries(fields).filter(([name, value]) => value !== opened[name])),
    );
  return useRosterChange(opened.id ? edit : post, {
    inline: true,
    done: opened.id ? 'Saved' : added,
  });
}

const useMatches = (kind, fetchPage, q) =>
  useQuery({
    queryKey: ['roster', kind, 'matches', q],
    queryFn: () => fetchPage({ q, limit: 6 }),
    placeholderData: keepPreviousData,
  });

export const usePeopleTable = () =>
  useTable(['roster', 'people'], api.fetchPeople, {
    sort: 'name',
    show: 'active',
    teamId: undefined,
  });

export const useMatchingPeople = (q) => useMatches('people', api.fetchPeople, q);

export const usePerson = (id) =>
  useQuery({ queryKey: ['roster', 'person', id], queryFn: () => api.fetchPerson(id) });

export const useSavePerson = (person) =>
  useSave(person, api.postPerson, api.patchPerson, 'Person added');

export function useDeactivate() {
  return useRosterChange(useAffectedConsent(api.postDeactivation), { done: 'Deactivated' });
}

export const useReactivate = () => useRosterChange(api.postReactivation, { done: 'Reactivated' });

export const useUnlinkSignOn = () => useRosterChange(api.deleteSignOnLink, { done: 'Unlinked' });

export const useDownloadData = ({ id, email }) =>
  useDownload(`${email}.json`, () => api.fetchPersonalData(id));

export const useMailData = () => useChange(api.postDataMail, { stale: [], done: 'Copy sent' });

export const useErase = (onDone) => useRosterChange(api.deletePerson, { done: 'Erased', onDone });

export const useTeamsTable = () => useTable(['roster', 'teams'], api.fetchTeams, { sort: 'name' });

export const useMatchingTeams = (q) => useMatches('teams', api.fetchTeams, q);

export const useTeam = (id) =>
  useQuery({ queryKey: ['roster', 'team', id], queryFn: () => api.fetchTeam(id) });

export const useSaveTeam = (team) => useSave(team, api.postTeam, api.patchTeam, 'Team added');

export const useDeleteTeam = () => useRosterChange(api.deleteTeam, { done: 'Team deleted' });
