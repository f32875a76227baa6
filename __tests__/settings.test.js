import { screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { version } from '../package.json';
import { advanceTime, choose, openApp, press } from './support/app';
import { readRows } from './support/testDatabase';

const openSettings = async seedOptions => {
    const services = await openApp(seedOptions);
    await press('Ayarlar');
    return services;
};

const changeProfession = async professionName => {
    await press(/Meslek/);
    await choose(professionName);
};

test('opens the Profile', async () => {
    await openSettings({ settings: { fullName: 'Elif Yılmaz' } });

    await press(/Elif Yılmaz/);

    expect(screen.getByLabelText('Adı Soyadı')).toHaveDisplayValue('Elif Yılmaz');
});

describe('changing the profession', () => {
    test('reorders the tools on Home', async () => {
        await openSettings();

        await changeProfession(/Öğretmen/);
        await press('Geri');

        expect(within(screen.getByTestId('tool-grid')).getAllByRole('button')[0]).toHaveTextContent(
            /Ek ders ve DYK/,
        );
    });

    test('changes a title group that the user never chose', async () => {
        await openSettings();

        await changeProfession(/Polis/);
        await press(/Profil/);

        expect(screen.getByRole('button', { name: 'Unvan grubu: Emniyet personeli' })).toBeOnTheScreen();
    });

    test('keeps a title group that the user chose', async () => {
        const { database } = await openSettings({ settings: { titleGroup: 'physician' } });

        await changeProfession(/Polis/);

        expect(await readRows(database, 'settings')).toMatchObject([
            { profession: 'police', titleGroup: 'physician' },
        ]);
    });
});

describe('subscription', () => {
    test('names the active plan', async () => {
        await openSettings({ isPremium: true });

        expect(screen.getByRole('button', { name: /Katsayı Premium/ })).toHaveTextContent(/Yıllık abonelik/);
    });

    test('opens the subscription page of the store', async () => {
        Linking.openURL.mockResolvedValueOnce();
        await openSettings({ isPremium: true });

        await press(/Aboneliği yönet/);

        expect(Linking.openURL).toHaveBeenLastCalledWith(
            'https://play.google.com/store/account/subscriptions',
        );
    });

    test.each([
        ['ok', 'Bu mağaza hesabında etkin bir abonelik bulunamadı.'],
        ['offline', 'İnternet bağlantısı yok. Bağlanıp yeniden deneyin.'],
        ['refused', /^Mağaza isteği reddetti/],
    ])('explains a restore that finds nothing in %s mode', async (mode, expectedMessage) => {
        const { billing } = await openSettings();
        billing.setMode(mode);

        await press('Satın alımları geri yükle');

        expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    });

    test('reports a restore that gets no response in 10 s', async () => {
        const { billing } = await openSettings();
        billing.setMode('unresponsive');

        await press('Satın alımları geri yükle');
        await advanceTime(10000);

        expect(screen.getByText(/^Mağaza yanıt vermedi/)).toBeOnTheScreen();
    });
});

test.each([
    ['Yasal uyarı', /hiçbir kamu kurumunu/],
    ['Gizlilik', /yalnızca fiyatları göstermek.* için (App Store|Google Play) ile/],
    ['Kullanım koşulları', /her dönemin sonunda aynı süre için otomatik yenilenir/],
])('opens the text %s', async (title, expectedText) => {
    await openSettings();

    await press(title);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('opens Coefficients and Sources', async () => {
    await openSettings();

    await press('Katsayılar ve kaynaklar');

    expect(screen.getAllByText('1,575512')[0]).toBeOnTheScreen();
});

test('shows the version of package.json', async () => {
    await openSettings();

    expect(screen.getByText(version)).toBeOnTheScreen();
});
