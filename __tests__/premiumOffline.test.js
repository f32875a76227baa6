import { screen } from '@testing-library/react-native';
import { choose, openApp, press, restartApp, typeText } from './support/app';
import { getResultBar } from './support/calculators';
import { buyPremium, openPaywallFromSettings } from './support/premium';

const expectResult = async (toolName, enterInputs, expectedResult) => {
    await press(new RegExp(toolName));
    await enterInputs();
    expect(getResultBar()).toHaveTextContent(expectedResult, { exact: false });
    await press('Geri');
};

const enterOvertime = async () => {
    await typeText('Saat ücreti', '60');
    await press(/Mesai ekle/);
    await typeText('Süre', '2');
    await press('Ekle');
};

const enterRaise = async () => {
    await typeText('Şu anki net', '60000');
    await typeText('Zam oranı', '5');
};

const enterServiceYears = async () => {
    await choose('Hizmet yılı');
    await typeText('Tamamlanan hizmet yılı', '12');
};

test('runs all six calculators offline, and only Buy reports the missing connection', async () => {
    const services = await openApp();
    services.billing.setMode('offline');
    await restartApp(services);
    await press('Tüm araçlar');

    await expectResult('Ek ders ve DYK', () => typeText('Ek ders', '10'), '₺1.858,12');
    await expectResult('Nöbet ve icap', () => typeText('Nöbet', '48'), '₺7.505,06');
    await expectResult('Harcırah', () => typeText('Tam gün', '3'), '₺2.530,65');
    await expectResult('Zam', enterRaise, '₺63.000,00');
    await expectResult('Fazla mesai', enterOvertime, '₺120,00');
    await expectResult('Yıllık izin', enterServiceYears, '30 gün');
    await press('Geri');
    await openPaywallFromSettings();
    await buyPremium();

    expect(screen.getByText('İnternet bağlantısı yok. Bağlanıp yeniden deneyin.')).toBeOnTheScreen();
});
