import { assertNoNationalId } from '../domain/nationalId';
import { PROFILE_TEXT_FIELDS } from '../domain/profile';
import { buildUpdateCommand } from './commands';

const SETTINGS_ID = 1;

export const getSettings = async database => {
    const { rows } = await database.execute('SELECT * FROM settings');
    const [row] = rows;
    return {
        ...row,
        disclaimerAccepted: Boolean(row.disclaimerAccepted),
        isContractStaff: Boolean(row.isContractStaff),
        isHighRiskUnit: Boolean(row.isHighRiskUnit),
        premiumActive: Boolean(row.premiumActive),
    };
};

export const buildSettingsUpdateCommand = changes => {
    assertNoNationalId(PROFILE_TEXT_FIELDS.map(name => changes[name]));
    return buildUpdateCommand('settings', SETTINGS_ID, changes);
};

export const updateSettings = async (database, changes) => {
    await database.executeBatch([buildSettingsUpdateCommand(changes)]);
};
