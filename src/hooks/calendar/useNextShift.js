import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { QUERY_SCOPES } from '../../config/queryClient';
import { subscribeToForeground } from '../../context/foreground';
import { useServices } from '../../context/ServicesContext';
import { findNextShiftEntry } from '../../database/shiftRepository';
import { listShiftTypes } from '../../database/shiftTypeRepository';
import { attachShiftTypes } from '../../domain/shifts/shiftTypes';
import { getLocalTime, toDateString } from '../../utils/dates';

const loadNextShift = async (database, now) => {
    const entry = await findNextShiftEntry(database, toDateString(now), getLocalTime(now));
    return entry && attachShiftTypes([entry], await listShiftTypes(database))[0];
};

/** A query of the first entry that has not started, with its `type`, or null. It is read again in the foreground. */
export const useNextShift = () => {
    const { database, clock } = useServices();
    const query = useQuery({
        queryKey: [QUERY_SCOPES.CALENDAR, 'nextShift'],
        queryFn: () => loadNextShift(database, clock.now()),
    });
    const { refetch } = query;

    useEffect(() => subscribeToForeground(refetch), [refetch]);

    return query;
};
