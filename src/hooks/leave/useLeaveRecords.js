import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { QUERY_SCOPES } from '../../config/queryClient';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { useToday } from '../../context/TodayContext';
import { getLeaveRecords } from '../../database/leaveRepository';

const selectAll = records => records;

/** A query whose data is selectData({ leaves, carryovers, serviceStartDate, today }). Pass a stable function. */
export const useLeaveRecords = (selectData = selectAll) => {
    const { database } = useServices();
    const { serviceStartDate } = useSettings();
    const today = useToday();
    return useQuery({
        queryKey: [QUERY_SCOPES.LEAVES, 'records'],
        queryFn: () => getLeaveRecords(database),
        select: useCallback(
            rows => selectData({ ...rows, serviceStartDate, today }),
            [selectData, serviceStartDate, today],
        ),
    });
};
