import { screen, within } from '@testing-library/react-native';
import { choose, launchApp, pickDateTime, press, restartApp, toggleSwitch, typeText } from './support/app';
import { passOnboarding, passWelcome } from './support/onboarding';
import { readRows } from './support/testDatabase';
import { createTestServices } from './support/testServices';

const launchFreshInstall = async () => launchApp(await createTestServices());

const getToolTiles = () => within(screen.getByTestId('tool-grid')).getAllByRole('button');

test('shows duty and on-call first on Home for health staff', async () => {
    await launchFreshInstall();

    await passOnboarding('Sağlık personeli');

    expect(getToolTiles()[0]).toHaveTextContent(/Nöbet ve icap/);
});

test('lists all six calculators under All Tools', async () => {
    await launchFreshInstall();
    await passOnboarding('Sağlık personeli');

    await press('Tüm araçlar');

    expect(getToolTiles()).toHaveLength(6);
});

test('does not continue until the disclaimer is accepted', async () => {
    await launchFreshInstall();

    await choose('Polis');
    await press('Devam');

    expect(screen.getByText('Devam etmek için kutuyu işaretleyin.')).toBeOnTheScreen();
});

test('resumes at the Profile prompt after a restart', async () => {
    const services = await launchFreshInstall();
    await passWelcome('Öğretmen');

    await restartApp(services);

    expect(screen.getByRole('button', { name: 'Atla' })).toBeOnTheScreen();
});

test('opens Home directly after onboarding and a restart', async () => {
    const services = await launchFreshInstall();
    await passOnboarding('Öğretmen');

    await restartApp(services);

    expect(getToolTiles()[0]).toHaveTextContent(/Ek ders ve DYK/);
});

test('stores the values typed in the Profile prompt', async () => {
    const { database } = await launchFreshInstall();
    await passWelcome('Öğretmen');

    await typeText('Adı Soyadı', ' Şükrü İğdeli ');
    await pickDateTime('Göreve başlama tarihi', '2015-09-01');
    await press('Kaydet ve başla');

    expect(await readRows(database, 'settings')).toMatchObject([
        { fullName: 'Şükrü İğdeli', serviceStartDate: '2015-09-01', titleGroup: null },
    ]);
});

test('stores the high-risk unit that health staff choose in the Profile prompt', async () => {
    const { database } = await launchFreshInstall();
    await passWelcome('Sağlık personeli');

    await toggleSwitch('Riskli birim');
    await press('Kaydet ve başla');

    expect(await readRows(database, 'settings')).toMatchObject([{ isHighRiskUnit: 1 }]);
});
