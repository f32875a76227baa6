import { calculateLeaveBalance } from '../../domain/leave/balance';
import { useLeaveRecords } from './useLeaveRecords';

const selectBalance = records => (records.serviceStartDate ? calculateLeaveBalance(records) : null);

/** A query whose data is the result of calculateLeaveBalance, or null while the Profile has no service start. */
export const useLeaveBalance = () => useLeaveRecords(selectBalance);
