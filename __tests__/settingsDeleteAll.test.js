import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { buildSampleData } from '../dev/sampleData';
import { openApp, openTab, press } from './support/app';
import { passOnboarding } from './support/onboarding';
import { createMigratedDatabase, readAllTables, readRows } from './support/testDatabase';

const openAppWithData = seedOptions =>
    openApp({
        ...buildSampleData({ profession: 'health', today: '2026-10-14', createId: randomUUID }),
        ...seedOptions,
    });

const askToDelete = async () => {
    await press('Ayarlar');
    await press('Tüm verileri sil');
};

const deleteAllData = async () => {
    await askToDelete();
    await press('Kalıcı olarak sil');
};

test('returns to onboarding', async () => {
    await openAppWithData();

    await deleteAllData();

    expect(screen.getByText('Mesleğiniz')).toBeOnTheScreen();
});

test('leaves the tables of a fresh install', async () => {
    const { database } = await openAppWithData();

    await deleteAllData();

    expect(await readAllTables(database)).toEqual(await readAllTables(await createMigratedDatabase()));
});

test.each([
    ['calendar', () => openTab('Takvim'), () => openTab('Ana Sayfa'), /eklemek için bir güne dokunun/],
    ['salary list', () => openTab('Maaş'), () => openTab('Ana Sayfa'), 'İlk ayınızı ekleyin'],
    [
        'saved calculations',
        () => press(/Kayıtlı hesaplamalar/),
        () => press('Geri'),
        'Henüz kayıtlı hesaplama yok',
    ],
])(
    'shows the empty state of the %s that was loaded before',
    async (_name, openList, leaveList, emptyText) => {
        await openAppWithData();
        await openList();
        expect(screen.queryByText(emptyText)).toBeNull();
        await leaveList();

        await deleteAllData();
        await passOnboarding();
        await openList();

        expect(screen.getByText(emptyText)).toBeOnTheScreen();
    },
);

test('removes the flags', async () => {
    const { flagStorage } = await openAppWithData();
    await flagStorage.setItem('onboardingStep', 'profile');

    await deleteAllData();

    expect(await flagStorage.getItem('onboardingStep')).toBeNull();
});

test('removes the exported files', async () => {
    const { fileSystem } = await openAppWithData();
    await fileSystem.writeExportFile('maas.csv', 'Ay;Net');

    await deleteAllData();

    expect(fileSystem.files.size).toBe(0);
});

test('deletes nothing when the user cancels', async () => {
    const { database } = await openAppWithData();
    const tablesBefore = await readAllTables(database);
    await askToDelete();

    await press('Vazgeç');

    expect(await readAllTables(database)).toEqual(tablesBefore);
});

test('reports a failure and keeps the data', async () => {
    const { database } = await openAppWithData();
    const tablesBefore = await readAllTables(database);
    jest.spyOn(database, 'executeBatch').mockRejectedValueOnce(new Error('database is locked'));

    await deleteAllData();

    expect(screen.getByText(/^Silme işlemi tamamlanamadı/)).toBeOnTheScreen();
    expect(await readAllTables(database)).toEqual(tablesBefore);
});

describe('the subscription', () => {
    test('is said to continue', async () => {
        await openAppWithData({ isPremium: true });

        await askToDelete();

        expect(screen.getByText(/^Aboneliğiniz varsa devam eder/)).toBeOnTheScreen();
    });

    test('stays active while offline', async () => {
        const { billing, database, flagStorage } = await openAppWithData({ isPremium: true });
        const expiresAt = new Date('2027-10-14T09:00').toISOString();
        billing.setMode('offline');

        await deleteAllData();

        expect(await readRows(database, 'settings')).toMatchObject([
            { fullName: null, premiumActive: 1, premiumExpiresAt: expiresAt },
        ]);
        expect(await flagStorage.getItem('premiumExpiresAt')).toBe(expiresAt);
    });

    test('stays active when no write succeeds after the deletion', async () => {
        const { database } = await openAppWithData({ isPremium: true });
        const { executeBatch } = database;
        jest.spyOn(database, 'executeBatch')
            .mockImplementationOnce(executeBatch)
            .mockRejectedValue(new Error('database or disk is full'));

        await deleteAllData();

        expect(await readRows(database, 'settings')).toMatchObject([{ fullName: null, premiumActive: 1 }]);
    });

    test('is checked again', async () => {
        const { billing, database } = await openAppWithData();
        billing.recordPurchase('premium_monthly');

        await deleteAllData();

        expect(await readRows(database, 'settings')).toMatchObject([{ premiumActive: 1 }]);
    });
});
