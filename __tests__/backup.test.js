import { fireEvent, screen } from '@testing-library/react-native';
import Modal from 'react-native-modal';
import { launchApp, openApp, press, waitForIdle } from './support/app';
import { openFixtureDatabase, readAllTables, readFixture, readRows } from './support/testDatabase';
import { createTestServices } from './support/testServices';

const BACKUP_TEXT = readFixture('backup-v1.json');

const offerFile = (services, { text = BACKUP_TEXT, byteCount = text.length } = {}) => {
    const readText = jest.fn(async () => text);
    jest.spyOn(services.fileSystem, 'pickFile').mockResolvedValue({ byteCount, readText });
    return readText;
};

const pickFileInSettings = async () => {
    await press('Ayarlar');
    await press(/Yedekten geri yükle/);
    await press('Dosya seç');
};

const importInSettings = async () => {
    await pickFileInSettings();
    await press('Geri yükle');
    await press('Sil ve geri yükle');
};

const exportInSettings = async () => {
    await press('Ayarlar');
    await press(/Yedek al/);
    await press('Yedeği paylaş');
};

describe('export', () => {
    test('says that the file holds personal data before sharing anything', async () => {
        const { shareService } = await openApp();

        await press('Ayarlar');
        await press(/Yedek al/);

        expect(screen.getByText('Yedek kişisel bilgi içerir')).toBeOnTheScreen();
        expect(shareService.sharedItems).toEqual([]);
    });

    test('shares one dated JSON file', async () => {
        const { shareService } = await openApp();

        await exportInSettings();

        expect(shareService.sharedItems).toMatchObject([
            { filePath: '/exports/katsayi-yedek-2026-10-14.json', mimeType: 'application/json' },
        ]);
    });

    test('leaves the premium status out of the file', async () => {
        const { shareService } = await openApp({ isPremium: true });

        await exportInSettings();

        expect(shareService.sharedItems[0].text).not.toMatch(/premium/i);
    });

    test('shares the file when a second tap reaches the backdrop of the closing sheet', async () => {
        const { shareService } = await openApp();
        await press('Ayarlar');
        await press(/Yedek al/);

        fireEvent.press(screen.getByRole('button', { name: 'Yedeği paylaş' }));
        fireEvent(screen.UNSAFE_getByType(Modal), 'backdropPress');
        await waitForIdle();

        expect(shareService.sharedItems).toHaveLength(1);
    });

    test('shows the date of the last backup', async () => {
        await openApp();

        await exportInSettings();

        expect(screen.getByText('Son yedek: 14 Ekim 2026')).toBeOnTheScreen();
    });

    test('records no backup when the share sheet is cancelled', async () => {
        const { shareService } = await openApp();
        jest.spyOn(shareService, 'shareFile').mockResolvedValue({ isShared: false });

        await exportInSettings();

        expect(screen.getByText('Henüz yedek almadınız')).toBeOnTheScreen();
    });
});

describe('import', () => {
    test('keeps the reviewed file when picking another is cancelled', async () => {
        const services = await openApp();
        offerFile(services);
        await pickFileInSettings();
        services.fileSystem.pickFile.mockResolvedValue(null);

        await press('Başka dosya seç');

        expect(screen.getByText('14 Ekim 2026 tarihli yedek')).toBeOnTheScreen();
    });

    test('shows what the file holds and changes nothing before the confirmation', async () => {
        const services = await openApp();
        const tablesBefore = await readAllTables(services.database);
        offerFile(services);

        await pickFileInSettings();

        expect(screen.getByText('14 Ekim 2026 tarihli yedek')).toBeOnTheScreen();
        expect(await readAllTables(services.database)).toEqual(tablesBefore);
    });

    test('shows the imported records on Home', async () => {
        offerFile(await openApp({ settings: { profession: 'teacher', fullName: 'Mert Aydın' } }));

        await importInSettings();

        expect(screen.getByText('Günaydın, Şükrü')).toBeOnTheScreen();
        expect(screen.getByText('₺78.400,75')).toBeOnTheScreen();
    });

    test('keeps the premium status of this phone', async () => {
        const services = await openApp({ isPremium: true });
        offerFile(services);

        await importInSettings();

        expect(await readRows(services.database, 'settings')).toMatchObject([
            { fullName: 'Şükrü İğdeli', premiumActive: 1 },
        ]);
    });

    test('restores a backup from the first onboarding screen', async () => {
        offerFile(await launchApp(await createTestServices()));

        await press('Yedeğim var');
        await press('Dosya seç');
        await press('Geri yükle');

        expect(screen.getByText('Günaydın, Şükrü')).toBeOnTheScreen();
    });

    test('refuses a file over 20 MB without reading it', async () => {
        const readText = offerFile(await openApp(), { byteCount: 20 * 1024 * 1024 + 1 });

        await pickFileInSettings();

        expect(screen.getByText(/en fazla 20 MB/)).toBeOnTheScreen();
        expect(readText).not.toHaveBeenCalled();
    });

    test('names the section and the row of an invalid record', async () => {
        offerFile(await openApp(), { text: BACKUP_TEXT.replace('2026-10-17', '2026-10-32') });

        await pickFileInSettings();

        expect(screen.getByText(/Nöbet ve vardiyalar, 2\. kayıt/)).toBeOnTheScreen();
    });

    test('says so when the file cannot be read', async () => {
        offerFile(await openApp()).mockRejectedValue(new Error('ENOENT'));

        await pickFileInSettings();

        expect(screen.getByText('Dosya okunamadı')).toBeOnTheScreen();
    });
});

test('opens a database of schema version 1 with its records', async () => {
    await launchApp({ ...(await createTestServices()), database: await openFixtureDatabase(1) });

    expect(screen.getByText('Günaydın, Şükrü')).toBeOnTheScreen();
    expect(screen.getByText('₺78.400,75')).toBeOnTheScreen();
});
