import { createMigratedDatabase } from '../../__tests__/support/testDatabase';
import { getSettings, updateSettings } from './settingsRepository';

test('stores text with SQL syntax as typed', async () => {
    const database = await createMigratedDatabase();

    await updateSettings(database, { unit: "Ar-Ge'); DROP TABLE settings; --" });

    expect((await getSettings(database)).unit).toBe("Ar-Ge'); DROP TABLE settings; --");
});

test('refuses to store a national ID', async () => {
    const database = await createMigratedDatabase();

    await expect(updateSettings(database, { registryNo: '11111111110' })).rejects.toThrow('national ID');
});
