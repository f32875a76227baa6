import { useQueryClient } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { useShowToast } from '../context/ToastContext';
import { translate } from '../locales/i18n';

// Queries that no screen shows are removed, so a screen that opens later never starts from outdated data.
const refreshQueries = (queryClient, scope) => {
    queryClient.removeQueries({ queryKey: [scope], type: 'inactive' });
    return queryClient.invalidateQueries({ queryKey: [scope] });
};

/**
 * Returns an async function that runs writeData(services, ...arguments) and then refreshes the queries in
 * `queryScopes`. It resolves to { isSuccess, result } and never rejects: a failure is shown as a toast, and the
 * caller keeps its form open.
 */
export const useDatabaseMutation = (queryScopes, writeData) => {
    const services = useServices();
    const queryClient = useQueryClient();
    const showToast = useShowToast();

    return async (...writeArguments) => {
        try {
            const result = await writeData(services, ...writeArguments);
            await Promise.all(queryScopes.map(scope => refreshQueries(queryClient, scope)));
            return { isSuccess: true, result };
        } catch (error) {
            showToast({ message: translate('states.saveFailed'), tone: 'danger' });
            return { isSuccess: false, error };
        }
    };
};
