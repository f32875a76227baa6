import { buildInsertCommand } from '../src/database/commands';
import { listTableNames, recreateDatabase } from '../src/database/schema';
import { buildSettingsUpdateCommand } from '../src/database/settingsRepository';
import { YEARLY_PRODUCT_ID } from '../src/domain/billing';

/** Removes what an uninstall removes. The store account keeps its purchase. */
export const clearAppData = async ({ database, flagStorage, billing }) => {
    billing.forgetPurchaseOnDevice();
    await flagStorage.clear();
    await recreateDatabase(database);
};

/**
 * Replaces the app's data with that of a user who has finished onboarding. `settings` holds Settings columns,
 * and `tables` maps table names to the rows to insert.
 */
export const seedServices = async (services, { settings, tables = {}, isPremium = false }) => {
    const { database, billing } = services;
    await clearAppData(services);
    billing.reset();

    const status = isPremium && billing.recordPurchase(YEARLY_PRODUCT_ID);
    const premium = status && {
        premiumActive: true,
        premiumExpiresAt: status.expiresAt,
        premiumProductId: status.productId,
    };
    const tableNames = await listTableNames(database);
    await database.executeBatch([
        buildSettingsUpdateCommand({
            profession: 'health',
            disclaimerAccepted: true,
            ...premium,
            ...settings,
        }),
        ...Object.keys(tables)
            .sort((first, second) => tableNames.indexOf(first) - tableNames.indexOf(second))
            .flatMap(name => tables[name].map(row => buildInsertCommand(name, row))),
    ]);
};
