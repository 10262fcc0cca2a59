import { fetchApprovals } from '../../api/timeOffApi';
import { useTable } from './useTable';

export const useApprovalTable = () =>
  useTable(['timeOff', 'table'], fetchApprovals, { sort: 'when', state: 'pending' });
