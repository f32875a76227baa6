import { QueryClient, notifyManager } from '@tanstack/react-query';

// The default is a timeout, which can put an extra frame between a local read and its render.
notifyManager.setScheduler(callback => Promise.resolve().then(callback));

// The first element of every query key. A mutation invalidates the scopes whose tables it changes.
export const QUERY_SCOPES = {
    STARTUP: 'startup',
    SETTINGS: 'settings',
    ONBOARDING: 'onboarding',
    BILLING: 'billing',
    SAVED_CALCULATIONS: 'savedCalculations',
    OVERTIME: 'overtime',
    CALENDAR: 'calendar',
    LEAVES: 'leaves',
    SALARY: 'salary',
    PETITION_DRAFTS: 'petitionDrafts',
    PDF: 'pdf',
};

export const USER_DATA_SCOPES = [
    QUERY_SCOPES.SETTINGS,
    QUERY_SCOPES.SAVED_CALCULATIONS,
    QUERY_SCOPES.OVERTIME,
    QUERY_SCOPES.CALENDAR,
    QUERY_SCOPES.LEAVES,
    QUERY_SCOPES.SALARY,
    QUERY_SCOPES.PETITION_DRAFTS,
];

// The data is local and changes only through this app, so it never goes stale and needs no network.
export const createQueryClient = () =>
    new QueryClient({
        defaultOptions: {
            queries: { networkMode: 'always', staleTime: Infinity, gcTime: Infinity, retry: false },
            mutations: { networkMode: 'always', gcTime: Infinity },
        },
    });
