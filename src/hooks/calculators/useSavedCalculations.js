import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { QUERY_SCOPES } from '../../config/queryClient';
import { useServices } from '../../context/ServicesContext';
import {
    countSavedCalculations,
    deleteSavedCalculation,
    listSavedCalculations,
    storeSavedCalculation,
} from '../../database/savedCalculationRepository';
import { useDatabaseMutation } from '../useDatabaseMutation';

const SCOPE = QUERY_SCOPES.SAVED_CALCULATIONS;

const PAGE_SIZE = 30;

const joinPages = ({ pages }) => pages.flat();

/** An infinite query whose data is the rows loaded so far, newest first. */
export const useSavedCalculations = () => {
    const { database } = useServices();
    return useInfiniteQuery({
        queryKey: [SCOPE, 'list'],
        queryFn: ({ pageParam: offset }) => listSavedCalculations(database, { limit: PAGE_SIZE, offset }),
        initialPageParam: 0,
        getNextPageParam: (lastPage, _pages, offset) =>
            lastPage.length === PAGE_SIZE ? offset + PAGE_SIZE : null,
        select: joinPages,
    });
};

/** A query whose data is the number of saved calculations. */
export const useSavedCalculationCount = () => {
    const { database } = useServices();
    return useQuery({ queryKey: [SCOPE, 'count'], queryFn: () => countSavedCalculations(database) });
};

/** Returns store(row, maxRowCount); its `result` is false when the limit kept the row out. */
export const useStoreSavedCalculation = () =>
    useDatabaseMutation([SCOPE], ({ database }, row, maxRowCount) =>
        storeSavedCalculation(database, row, maxRowCount),
    );

export const useDeleteSavedCalculation = () =>
    useDatabaseMutation([SCOPE], ({ database }, id) => deleteSavedCalculation(database, id));
