import { nowRemoteNote } from '@hereabouts/domain/timeOffRules';
import {
  fetchApprovals,
  fetchTimeOff,
  postApproval,
  postRejection,
  postTimeOff,
  postTimeOffCancel,
} from '../api/timeOffApi';
import { showDone } from '../utils/toast';
import { useAccount } from './useAccount';
import { useCancellationConsent } from './useCancellationConsent';
import { SCHEDULE_DATA, useChange } from './useChange';
import { usePagedQuery } from './usePagedQuery';

const stale = [...SCHEDULE_DATA, 'timeOff'];

export const useTimeOffList = (when) => usePagedQuery(['timeOff', 'own'], fetchTimeOff, { when });

export const useRequestTimeOff = () =>
  useChange(useCancellationConsent(postTimeOff), {
    stale,
    inline: true,
    onDone: ({ state }) => showDone(state === 'pending' ? 'Sent for approval' : 'Time off saved'),
  });

export const useCancelTimeOff = () =>
  useChange(postTimeOffCancel, {
    stale,
    onDone: (cancelled) =>
      showDone(['Time off cancelled', nowRemoteNote(cancelled)].filter(Boolean).join('. ')),
  });

export const useLeadsOthers = () => useAccount().user.role !== 'employee';

export const useApprovals = (state, options) =>
  usePagedQuery(['timeOff', 'approvals'], fetchApprovals, { state }, options);

export const useWaitingCount = () =>
  useApprovals('pending', { enabled: useLeadsOthers() }).data?.total ?? 0;

export const useApprove = () => useChange(postApproval, { stale, done: 'Request approved' });

export const useReject = () =>
  useChange(postRejection, { stale, done: 'Request rejected', inline: true });
