import { useQuery } from '@tanstack/react-query';
import { QUERY_SCOPES } from '../../config/queryClient';
import { useServices } from '../../context/ServicesContext';
import { listShiftTypes } from '../../database/shiftTypeRepository';

/** A query of every shift type in display order. Archived types are included, because entries still use them. */
export const useShiftTypes = () => {
    const { database } = useServices();
    return useQuery({ queryKey: [QUERY_SCOPES.CALENDAR, 'types'], queryFn: () => listShiftTypes(database) });
};
