import { historySpan } from '@hereabouts/domain/history';
import { counted } from '@hereabouts/domain/wording';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useConfirm } from '../../context/ConfirmContext';
import { useChange } from '../../hooks/useChange';
import * as api from '../api/organisationApi';
import { KEPT_FRESH } from './freshness';

export const useChecklist = () =>
  useQuery({ queryKey: ['settings', 'checklist'], queryFn: api.fetchChecklist, ...KEPT_FRESH });

export const useOverview = (params) =>
  useQuery({
    queryKey: ['overview', params],
    queryFn: () => api.fetchOverview(params),
    placeholderData: keepPreviousData,
    ...KEPT_FRESH,
    // It counts months of rows.
    refetchInterval: 60_000,
  });

export const useSettings = () =>
  useQuery({ queryKey: ['settings'], queryFn: api.fetchSettings, ...KEPT_FRESH });

const deletionQuestion = ({ historyDays }, { message, records }) => ({
  title: `Keep history only ${historySpan(historyDays)}?`,
  message: `${message} That is ${counted(records, 'record')} so far, and another day's worth goes each night.`,
  confirmLabel: 'Delete older history',
  cancelLabel: 'Keep it',
  danger: true,
});

export function useEditSettings(options) {
  const confirm = useConfirm();
  const send = (fields) =>
    api.patchSettings(fields).catch(async (error) => {
      if (error.code !== 'confirm_deletion') throw error;
      const agreed = await confirm(deletionQuestion(fields, error));
      return agreed ? api.patchSettings({ ...fields, deleteHistory: true }) : null;
    });
  return useChange(send, { stale: ['settings', 'account'], done: 'Saved', ...options });
}
