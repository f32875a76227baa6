import { screen } from '@testing-library/react-native';
import { choose, press, toggleSwitch, typeText } from './support/app';
import { getResultBar, openCalculator } from './support/calculators';
import { readRows } from './support/testDatabase';

const OUTDATED_MESSAGE = /Değerler güncel olmayabilir/;

const expectResult = text => expect(getResultBar()).toHaveTextContent(text, { exact: false });

const chooseTitleGroup = async name => {
    await press(/^Unvan grubu: /);
    await choose(name);
};

describe('extra lessons', () => {
    const openExtraLessons = options => openCalculator('Ek ders ve DYK', options);

    test('shows gross and a lower net for 10 hours with a bachelor’s degree in the first bracket', async () => {
        await openExtraLessons();

        await typeText('Ek ders', '10');

        expect(screen.getAllByText('₺2.205,72')).toHaveLength(2);
        expectResult('₺1.858,12');
    });

    test('starts from the degree and tax bracket of the Profile', async () => {
        await openExtraLessons({ settings: { educationLevel: 'master', taxBracket: 2 } });

        await press(/Hafta sonu, nöbet ve diğerleri/);
        await typeText('Ek ders', '60');
        await typeText('Akşam, hafta sonu DYK', '16');
        await typeText('Okul nöbeti', '12');

        expectResult('₺19.730,52');
    });

    test('expands the additional inputs for contract staff', async () => {
        await openExtraLessons({ settings: { isContractStaff: true } });

        expect(screen.getByRole('switch', { name: 'Sözleşmeli personel (4/B)' })).toBeChecked();
    });

    test.each([
        ['1,2,3', 'Saati 7,5 veya 1:10 gibi yazın.'],
        ['201', 'En fazla 200 saat yazabilirsiniz.'],
    ])('replaces the result with an error for %s', async (text, message) => {
        await openExtraLessons();
        await typeText('Ek ders', '10');

        await typeText('Ek ders', text);

        expect(screen.getByText(message)).toBeOnTheScreen();
        expect(screen.getByLabelText('Ek ders')).toHaveDisplayValue(text);
        expect(screen.queryByText('₺1.858,12')).toBeNull();
    });

    test('uses the coefficient of the chosen month', async () => {
        await openExtraLessons();
        await typeText('Ek ders', '10');

        await press(/^Hesaplanan ay: /);
        await choose('Haziran 2026');

        expectResult('₺1.636,82');
        expect(screen.getByText(/1 Oca – 30 Haz 2026 katsayıları/)).toBeOnTheScreen();
    });

    test('shows hours but no amount before 2026', async () => {
        await openExtraLessons({ today: '2025-12-15' });

        await typeText('Ek ders', '10');

        expect(screen.getByText('Toplam 10 saat')).toBeOnTheScreen();
        expect(screen.queryByText(/₺/)).toBeNull();
    });

    test('warns about school duty above the weekly limit', async () => {
        await openExtraLessons();
        await press(/Hafta sonu, nöbet ve diğerleri/);

        await typeText('Okul nöbeti', '16');

        expect(screen.getByText(/bu ay için üst sınır 15 saattir/)).toBeOnTheScreen();
    });

    test('warns after the last coefficient period', async () => {
        await openExtraLessons({ today: '2027-01-10' });

        expect(screen.getByText(OUTDATED_MESSAGE)).toHaveTextContent(/1 Tem – 31 Ara 2026/);
    });
});

describe('duty and on-call', () => {
    const openDuty = options => openCalculator('Nöbet ve icap', options);

    test('adds the night and high-risk increases', async () => {
        await openDuty();

        await typeText('Nöbet', '48');
        await press(/Gece, bayram ve diğerleri/);
        await typeText('Gece', '24');
        await toggleSwitch('Riskli birim');

        expectResult('₺11.820,47');
    });

    test('uses the rates of the chosen title group', async () => {
        await openDuty();

        await chooseTitleGroup(/Uzman tabip/);
        await typeText('Nöbet', '24');
        await typeText('İcap', '48');

        expectResult('₺10.807,29');
    });

    test('rejects more night hours than duty hours', async () => {
        await openDuty({ settings: { isHighRiskUnit: true } });

        await typeText('Nöbet', '12');
        await typeText('Gece', '13');

        expect(screen.getByText(/toplamı nöbet saatini aşamaz/)).toBeOnTheScreen();
    });

    test('rejects more than 744 duty and on-call hours together', async () => {
        await openDuty();

        await typeText('Nöbet', '400');
        await typeText('İcap', '345');

        expect(screen.getByText(/en fazla 744 saat olabilir/)).toBeOnTheScreen();
    });

    test('keeps an invalid night field visible after a change to a group without increases', async () => {
        await openDuty({ settings: { isHighRiskUnit: true } });
        await typeText('Gece', 'abc');

        await chooseTitleGroup(/Öğretmen/);

        expect(screen.getByLabelText('Gece')).toHaveDisplayValue('abc');
    });

    test('titles the result for police as a reference value', async () => {
        await openDuty({ settings: { profession: 'police' } });

        await typeText('Nöbet', '10');

        expectResult('Genel fazla çalışma ücretiyle karşılığı₺139,41');
        expect(screen.getByText(/sabit fazla çalışma ücreti ödenir/)).toBeOnTheScreen();
    });

    test('says why on-call hours of a teacher earn nothing', async () => {
        await openDuty({ settings: { profession: 'teacher' } });

        await typeText('İcap', '12');

        expect(screen.getByText('Kanunda bu unvan grubu için icap ücreti yok')).toBeOnTheScreen();
    });
});

describe('travel allowance', () => {
    const openTravel = options => openCalculator('Harcırah', options);

    const typeTrip = async ({ days, transport, nights, nightlyCost }) => {
        await typeText('Tam gün', days);
        await typeText('Yol gideri', transport);
        await typeText('Gece sayısı', nights);
        await typeText('Gecelik ücret', nightlyCost);
    };

    test('shows the lodging cap and the part that the user pays', async () => {
        await openTravel({ settings: { allowanceGrade: 'grade1To4' } });

        await typeTrip({ days: '3', transport: '1.000', nights: '2', nightlyCost: '₺2.000' });

        expectResult('₺6.283,94');
        expect(screen.getByText('Gecelik üst sınır ₺1.376,00')).toBeOnTheScreen();
        expect(screen.getByText(/Üst sınırı aşan ₺1.248,00/)).toBeOnTheScreen();
    });

    test('uses the current 2027 budget in January 2027 without a warning', async () => {
        await openTravel({ today: '2027-01-10' });

        await typeTrip({ days: '3', transport: '900', nights: '2', nightlyCost: '1800' });

        expectResult('₺7.919,43');
        expect(screen.getByText(/2027 bütçe tutarları/)).toBeOnTheScreen();
        expect(screen.queryByText(OUTDATED_MESSAGE)).toBeNull();
    });

    test('rejects more nights than days', async () => {
        await openTravel();

        await typeText('Tam gün', '2');
        await typeText('Gece sayısı', '3');

        expect(screen.getByText('Gece sayısı gün sayısını aşamaz.')).toBeOnTheScreen();
    });

    test('rejects a part day after day 180', async () => {
        await openTravel();
        await typeText('Tam gün', '180');

        await press(/Kısmi gün ekle/);
        await choose('1/3');

        expect(screen.getByText('Kısmi günle birlikte süre 180 günü aşamaz.')).toBeOnTheScreen();
    });
});

describe('raise', () => {
    const openRaise = options => openCalculator('Zam', options);

    test('compounds a preset raise with the inflation difference', async () => {
        await openRaise();

        await typeText('Şu anki net', '60000');
        await choose('Ocak 2026 · %11');
        await typeText('Enflasyon farkı', '%6,85');

        expectResult('₺71.162,10');
        expect(screen.getByText('+%18,6')).toBeOnTheScreen();
    });

    test('starts from the newest salary', async () => {
        const salaryMonth = {
            id: 'september',
            month: '2026-09',
            netKurus: 4425075,
            createdAt: '2026-09-15T09:00:00Z',
        };

        await openRaise({ tables: { salary_months: [salaryMonth] } });

        expect(screen.getByLabelText('Şu anki net')).toHaveDisplayValue('44.250,75');
    });

    test('derives the difference from CPI and the raise before the chosen preset', async () => {
        await openRaise();
        await choose('Temmuz 2026 · %7');

        await press(/Farkı 6 aylık enflasyondan hesapla/);
        await typeText('6 aylık enflasyon', '17,76');
        await press('Farkı kullan');

        expect(screen.getByLabelText('Enflasyon farkı')).toHaveDisplayValue('6,09');
    });

    test('rejects a raise above 100 percent', async () => {
        await openRaise();

        await typeText('Zam oranı', '101');

        expect(screen.getByText('Oran 0 ile 100 arasında olmalı.')).toBeOnTheScreen();
    });
});

describe('saving choices to the Profile', () => {
    const OFFER_NAME = /Seçimlerimi profilime kaydet/;

    test('is not offered while the choices match the Profile', async () => {
        await openCalculator('Ek ders ve DYK');

        expect(screen.queryByRole('button', { name: OFFER_NAME })).toBeNull();
    });

    test('stores only the choices that changed', async () => {
        const { database } = await openCalculator('Ek ders ve DYK');
        await choose('%20');

        await press(OFFER_NAME);

        expect(await readRows(database, 'settings')).toMatchObject([{ taxBracket: 2, educationLevel: null }]);
    });
});
