import { fireEvent, screen, within } from '@testing-library/react-native';
import { choose, openApp, pickDateTime, press, toggleSwitch, typeText, waitForIdle } from './support/app';
import { readRows } from './support/testDatabase';

const SERVICE_START_LABEL = 'Göreve başlama tarihi';
const YEARS_LABEL = 'Tamamlanan hizmet yılı';

const openCalculator = async (settings = {}, tables = {}) => {
    const services = await openApp({
        today: '2027-01-10',
        settings: { profession: 'admin', ...settings },
        tables,
    });
    await press(/Yıllık izin/);
    return services;
};

const getResultText = text => within(screen.getByTestId('calculator-result')).getByText(text);

// The bottom bar has a Save button too, so the sheet's button is found inside the sheet with `title`.
const saveSheet = async title => {
    fireEvent.press(within(screen.getAllByLabelText(title)[0]).getByRole('button', { name: 'Kaydet' }));
    await waitForIdle();
};

describe('entitlement', () => {
    test('gives 30 days for a service start 12 years ago', async () => {
        await openCalculator();

        await pickDateTime(SERVICE_START_LABEL, '2015-01-10');

        expect(getResultText('30 gün')).toBeOnTheScreen();
    });

    test('replaces the result with an error for a future service start', async () => {
        await openCalculator();
        await pickDateTime(SERVICE_START_LABEL, '2015-01-10');

        await pickDateTime(SERVICE_START_LABEL, '2027-01-11');

        expect(screen.getByText('Tarih bugünden ileri olamaz.')).toBeOnTheScreen();
        expect(getResultText('—')).toBeOnTheScreen();
    });

    test('starts from the Profile and shows when 20 days become 30', async () => {
        await openCalculator({ serviceStartDate: '2019-04-15' });

        expect(screen.getByText('15 Nisan 2029 tarihinde 30 güne çıkar')).toBeOnTheScreen();
    });

    test('dates the result from the first anniversary in the first year', async () => {
        await openCalculator({ serviceStartDate: '2026-09-01' });

        expect(getResultText('1 Eylül 2027 tarihinden itibaren')).toBeOnTheScreen();
    });

    test('calculates from completed years while the hidden date is invalid', async () => {
        await openCalculator();
        await pickDateTime(SERVICE_START_LABEL, '2030-01-01');

        await choose('Hizmet yılı');
        await typeText(YEARS_LABEL, '10');

        expect(getResultText('30 gün')).toBeOnTheScreen();
    });

    test('asks for a whole number of years', async () => {
        await openCalculator();

        await choose('Hizmet yılı');
        await typeText(YEARS_LABEL, '9,5');

        expect(screen.getByText('3 gibi bir tam sayı yazın.')).toBeOnTheScreen();
    });

    test('adds the disability days as their own line', async () => {
        await openCalculator({ serviceStartDate: '2015-01-10' });

        await toggleSwitch('Engellilik durumu');

        expect(screen.getByText('+10 gün')).toBeOnTheScreen();
        expect(getResultText('40 gün')).toBeOnTheScreen();
    });

    test('leads a teacher to the excuse leave petition', async () => {
        await openCalculator({ profession: 'teacher' });

        await press(/Mazeret izni dilekçesi/);

        expect(screen.getByRole('button', { name: 'Kopyala' })).toBeOnTheScreen();
    });

    test('saves the visible inputs only', async () => {
        const { database } = await openCalculator({ serviceStartDate: '2019-04-15' });
        await choose('Hizmet yılı');
        await typeText(YEARS_LABEL, '12');

        await press('Kaydet');
        await saveSheet('Hesaplamayı kaydet');

        const [row] = await readRows(database, 'saved_calculations');
        expect(JSON.parse(row.inputsJson)).toEqual({
            inputMode: 'years',
            serviceStartDate: null,
            completedYears: '12',
            hasDisability: false,
        });
    });

    test('reopens a saved calculation with its inputs', async () => {
        const inputs = {
            inputMode: 'years',
            serviceStartDate: null,
            completedYears: '12',
            hasDisability: true,
        };
        const row = {
            id: 'saved',
            type: 'leave',
            title: 'Eşimin izni',
            inputsJson: JSON.stringify(inputs),
            resultJson: '{"dayCount":40}',
            createdAt: '2027-01-05T09:00:00.000Z',
        };
        await openApp({ tables: { saved_calculations: [row] } });

        await press(/Kayıtlı hesaplamalar/);
        await press(/^(?!Sil).*Eşimin izni/);

        expect(getResultText('40 gün')).toBeOnTheScreen();
    });
});

describe('balance', () => {
    test('appears once the typed service start is saved to the Profile', async () => {
        const { database } = await openCalculator();
        await pickDateTime(SERVICE_START_LABEL, '2015-01-10');

        await press(/Bu tarihi profilime kaydet/);

        expect(screen.getByText('Kalan izin')).toBeOnTheScreen();
        expect(await readRows(database, 'settings')).toMatchObject([{ serviceStartDate: '2015-01-10' }]);
    });

    test('names the Profile date while another date is typed', async () => {
        await openCalculator({ serviceStartDate: '2019-04-15' });

        await pickDateTime(SERVICE_START_LABEL, '2015-01-10');

        expect(
            screen.getByText('Bakiyeniz profilinizdeki 15 Nisan 2019 tarihine göre tutuluyor'),
        ).toBeOnTheScreen();
    });

    test('adds the entered carryover', async () => {
        await openCalculator({ serviceStartDate: '2019-04-15' });

        await press('Devreden izni gir');
        await typeText('1 Ocak 2027 tarihinde kalan gün', '6');
        await saveSheet('2026 yılından devreden');

        expect(screen.getByText('26 gün')).toBeOnTheScreen();
    });

    test('rejects a carryover above 40 days', async () => {
        const { database } = await openCalculator({ serviceStartDate: '2019-04-15' });

        await press('Devreden izni gir');
        await typeText('1 Ocak 2027 tarihinde kalan gün', '41');
        await saveSheet('2026 yılından devreden');

        expect(screen.getByText('0 ile 40 arasında bir sayı yazın.')).toBeOnTheScreen();
        expect(await readRows(database, 'leave_carryovers')).toEqual([]);
    });

    test('lists the leaves of an earlier year on request', async () => {
        await openCalculator(
            {},
            { leaves: [{ id: 'summer', startDate: '2025-08-04', endDate: '2025-08-08' }] },
        );

        await press(/2025 izinlerini göster/);

        expect(screen.getByText('4–8 Ağu 2025')).toBeOnTheScreen();
    });
});
