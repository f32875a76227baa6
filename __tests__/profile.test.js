import { screen } from '@testing-library/react-native';
import { choose, openApp, pickDateTime, press, typeText } from './support/app';
import { readRows } from './support/testDatabase';

const openProfile = async () => {
    const services = await openApp({ settings: { fullName: 'Elif Yılmaz' } });
    await press('Ayarlar');
    await press(/Elif Yılmaz/);
    return services;
};

test('stores the edited values and leaves unchosen ones empty', async () => {
    const { database } = await openProfile();

    await typeText('Birimi', 'Dahiliye');
    await choose('%20');
    await press('Kaydet');

    expect(await readRows(database, 'settings')).toMatchObject([
        { unit: 'Dahiliye', taxBracket: 2, titleGroup: null },
    ]);
});

test('rejects a service start date in the future', async () => {
    await openProfile();

    await pickDateTime('Göreve başlama tarihi', '2026-10-15');

    expect(screen.getByText('Tarih bugünden ileri olamaz.')).toBeOnTheScreen();
});

test('hides the health fields for a title group outside health', async () => {
    await openProfile();

    await press(/^Unvan grubu: /);
    await choose('Emniyet personeli');

    expect(screen.queryByText('Riskli birim')).toBeNull();
});

test('keeps the typed text when the user cancels leaving', async () => {
    await openProfile();
    await typeText('Birimi', 'Dahiliye');

    await press('Geri');
    await press('Düzenlemeye dön');

    expect(screen.getByDisplayValue('Dahiliye')).toBeOnTheScreen();
});

test('leaves without saving when the user confirms', async () => {
    await openProfile();
    await typeText('Birimi', 'Dahiliye');

    await press('Geri');
    await press('Kaydetmeden çık');

    expect(screen.queryByDisplayValue('Dahiliye')).toBeNull();
});

test('shows a failed save and keeps the typed text', async () => {
    const { database } = await openProfile();
    await typeText('Birimi', 'Dahiliye');
    jest.spyOn(database, 'executeBatch').mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await press('Kaydet');

    expect(screen.getByText(/Değişiklik kaydedilemedi/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Dahiliye')).toBeOnTheScreen();
});
