import { screen } from '@testing-library/react-native';
import { seedServices } from '../dev/seedServices';
import { launchApp, press } from './support/app';
import { readAllTables } from './support/testDatabase';
import { createTestServices } from './support/testServices';

const createSeededServices = async () => {
    const services = await createTestServices();
    await seedServices(services, { settings: { fullName: 'Elif Yılmaz' } });
    return services;
};

const launchWithFailingOpen = async () => {
    const services = await createSeededServices();
    jest.spyOn(services.database, 'execute').mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
    return launchApp(services);
};

afterEach(() => jest.restoreAllMocks());

test('shows an error when the database fails to open', async () => {
    await launchWithFailingOpen();

    expect(screen.getByText('Kayıtlarınız açılamadı')).toBeOnTheScreen();
});

test('opens the stored data when a retry succeeds', async () => {
    await launchWithFailingOpen();

    await press('Yeniden dene');

    expect(screen.getByText('Günaydın, Elif')).toBeOnTheScreen();
});

test('asks for an update when the database is from a newer version', async () => {
    const services = await createSeededServices();
    await services.database.execute('PRAGMA user_version = 99');

    await launchApp(services);

    expect(screen.getByText(/Uygulamayı güncelleyin/)).toBeOnTheScreen();
});

test('leaves a database from a newer version unchanged', async () => {
    const services = await createSeededServices();
    await services.database.execute('PRAGMA user_version = 99');
    const tablesBefore = await readAllTables(services.database);

    await launchApp(services);

    expect(await readAllTables(services.database)).toEqual(tablesBefore);
});

test('removes exported files at launch', async () => {
    const services = await createSeededServices();
    await services.fileSystem.writeExportFile('maas.csv', 'Ay;Net');

    await launchApp(services);

    expect(services.fileSystem.files.size).toBe(0);
});

test('recovers from a rendering error through the error boundary', async () => {
    const services = await createSeededServices();
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const brokenPicker = jest.spyOn(services, 'DateTimePicker').mockImplementation(() => {
        throw new Error('DateTimePicker failed to render');
    });
    await launchApp(services);
    await press('Ayarlar');
    await press(/Elif Yılmaz/);
    expect(screen.getByText('Beklenmeyen bir sorun oluştu')).toBeOnTheScreen();

    brokenPicker.mockRestore();
    await press('Yeniden dene');

    expect(screen.getByText('Günaydın, Elif')).toBeOnTheScreen();
});
