import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { QUERY_SCOPES } from '../../config/queryClient';
import { usePremium } from '../../context/PremiumContext';
import { useServices } from '../../context/ServicesContext';
import { useShowToast } from '../../context/ToastContext';
import {
    buildPremiumStatusCommand,
    cachePremiumExpiry,
    getPremiumStatus,
} from '../../database/premiumRepository';
import { recreateDatabase } from '../../database/schema';

// These queries stay mounted above the navigator; removing them would show the launch screen again.
const ROOT_SCOPES = [QUERY_SCOPES.STARTUP, QUERY_SCOPES.SETTINGS, QUERY_SCOPES.ONBOARDING];

// The subscription status is kept, because offline the store cannot supply it again.
const deleteStoredData = async ({ database, flagStorage, fileSystem }) => {
    const premiumStatus = await getPremiumStatus(database);
    await fileSystem.clearExportFiles();
    await flagStorage.clear();
    await cachePremiumExpiry(flagStorage, premiumStatus);
    await recreateDatabase(database, [buildPremiumStatusCommand(premiumStatus)]);
};

/** Returns a function that deletes every record, flag and exported file, which returns the app to onboarding. */
export const useDeleteAllData = () => {
    const { t } = useTranslation();
    const services = useServices();
    const queryClient = useQueryClient();
    const showToast = useShowToast();
    const { subscriptionClient } = usePremium();

    return async () => {
        try {
            await deleteStoredData(services);
            showToast({ message: t('settings.deleteAll.done') });
        } catch {
            showToast({ message: t('settings.deleteAll.failed'), tone: 'danger' });
        }
        // A failure can follow the deletion of the tables, so the cached queries are dropped in both cases.
        queryClient.removeQueries({ predicate: query => !ROOT_SCOPES.includes(query.queryKey[0]) });
        await queryClient.invalidateQueries();
        subscriptionClient.checkStatus();
    };
};
