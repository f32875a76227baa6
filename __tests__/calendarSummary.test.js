import { screen } from '@testing-library/react-native';
import { choose, press, toggleSwitch } from './support/app';
import { failNextWrite, openCalendar, pressDay } from './support/calendar';
import { buildShiftRow } from './support/shifts';
import { readRows } from './support/testDatabase';

const TEN_DUTIES = ['01', '04', '07', '10', '13', '16', '19', '22', '25', '29'].map(day =>
    buildShiftRow('duty24', `2026-10-${day}`),
);

const addDuty = async dayAndMonth => {
    await pressDay(dayAndMonth);
    await choose('Nöbet 24');
    await press('Kaydet');
};

const listAmounts = () => screen.queryAllByText(/^−?₺/).map(element => element.props.children);

test.each([
    ['health', ['₺7.880,31', '₺7.562,46', '₺378,12', '₺7.940,58', '−₺60,27', '₺7.880,31']],
    ['teacher', ['₺8.918,96', '₺10.587,44', '₺10.587,44', '−₺1.588,12', '−₺80,36', '₺8.918,96']],
    ['admin', ['₺669,21', '₺794,40', '₺794,40', '−₺119,16', '−₺6,03', '₺669,21']],
    ['police', ['₺794,40', '₺794,40', '−₺119,16', '−₺6,03', '₺669,21']],
])('shows 48 hours and their pay after two 24-hour duties: %s', async (profession, expectedAmounts) => {
    await openCalendar({ settings: { profession } });

    await addDuty('5 Ekim');
    await addDuty('12 Ekim');

    expect(screen.getByText('48 saat')).toBeOnTheScreen();
    expect(listAmounts()).toEqual(expectedAmounts);
});

test('does not present the police amount as expected pay', async () => {
    await openCalendar({ settings: { profession: 'police' }, entries: TEN_DUTIES });

    expect(screen.queryByText('Tahmini net')).toBeNull();
    expect(screen.getByText(/3201/)).toBeOnTheScreen();
});

describe('work schedule question', () => {
    test('replaces the amount in a month of ten duties', async () => {
        await openCalendar({ entries: TEN_DUTIES });

        expect(screen.getByText('Çalışma düzeniniz hangisi?')).toBeOnTheScreen();
        expect(listAmounts()).toEqual([]);
    });

    test('shows the amount once it is answered', async () => {
        await openCalendar({ entries: TEN_DUTIES, settings: { isHighRiskUnit: true } });

        await press(/^Yalnızca nöbet veya vardiya/);

        expect(listAmounts().at(-1)).toBe('₺20.029,13');
    });

    test('saves the answer to the Profile', async () => {
        const { database } = await openCalendar({ entries: TEN_DUTIES });

        await press(/^Gündüz mesaisi ve nöbet/);

        expect(await readRows(database, 'settings')).toMatchObject([{ workSchedule: 'daytime' }]);
    });
});

describe('pay profile', () => {
    const TWO_DUTIES = TEN_DUTIES.slice(0, 2);

    test('adds the high-risk increase from its switch', async () => {
        await openCalendar({ entries: TWO_DUTIES });

        await toggleSwitch('Riskli birim');

        expect(listAmounts().at(-1)).toBe('₺11.820,47');
    });

    test('turns the switch back off after a failed save', async () => {
        failNextWrite(await openCalendar({ entries: TWO_DUTIES }));

        await toggleSwitch('Riskli birim');

        expect(screen.getByRole('switch', { name: 'Riskli birim' })).not.toBeChecked();
    });

    test('corrects an assumed work schedule', async () => {
        await openCalendar({ entries: TWO_DUTIES });
        await press(/^Gündüz mesaisi ve nöbet/);
        await press(/^Çalışma düzeni: /);

        await choose(/^Yalnızca nöbet veya vardiya/);

        expect(listAmounts()).toEqual([]);
    });

    test('saves the title group to the Profile', async () => {
        const { database } = await openCalendar({ entries: TWO_DUTIES });
        await press(/^Gündüz mesaisi ve nöbet/);
        await press(/^Unvan grubu: /);

        await choose('Tabip');

        expect(await readRows(database, 'settings')).toMatchObject([{ titleGroup: 'physician' }]);
    });

    test('is not offered outside the health groups', async () => {
        await openCalendar({ entries: TWO_DUTIES, settings: { profession: 'teacher' } });

        expect(screen.queryByText('Riskli birim')).toBeNull();
    });
});

test("warns when a teacher's duty hours exceed the month's limit", async () => {
    await openCalendar({ entries: TEN_DUTIES, settings: { profession: 'teacher' } });

    expect(screen.getByText(/bu ay için üst sınır 15 saattir/)).toBeOnTheScreen();
});

test('says that a duty on a leave day is part of the estimate', async () => {
    await openCalendar({
        entries: [buildShiftRow('duty24', '2026-10-05'), buildShiftRow('other', '2026-10-06')],
        tables: { leaves: [{ id: 'leave', startDate: '2026-10-05', endDate: '2026-10-06' }] },
    });

    expect(screen.getByText(/^İzin günlerinize denk gelen 1 kayıt/)).toBeOnTheScreen();
});

test('lowers the required hours by a leave', async () => {
    await openCalendar({
        entries: TEN_DUTIES,
        settings: { workSchedule: 'rotating' },
        tables: { leaves: [{ id: 'leave', startDate: '2026-10-05', endDate: '2026-10-06' }] },
    });

    expect(screen.getByText('149 saat')).toBeOnTheScreen();
});

test('opens the duty calculator with the same result', async () => {
    await openCalendar({ entries: TEN_DUTIES, settings: { workSchedule: 'rotating', isHighRiskUnit: true } });

    await press('Hesaplayıcıda aç');

    expect(screen.getByTestId('calculator-result')).toHaveTextContent(/₺20\.029,13/);
});

test('opens the duty calculator with the same result for hours with minutes', async () => {
    await openCalendar({
        entries: [buildShiftRow('duty16', '2026-10-28', { start: '12:50', end: '21:10' })],
    });
    const [calendarNet] = listAmounts();

    await press('Hesaplayıcıda aç');

    expect(screen.getByTestId('calculator-result')).toHaveTextContent(calendarNet, { exact: false });
});

test('says why a short on-call stretch is unpaid', async () => {
    await openCalendar({ entries: [buildShiftRow('onCall', '2026-10-07', { end: '00:00' })] });

    expect(screen.getByText(/icap ödenmez: 8 saat hesaba katılmadı/)).toBeOnTheScreen();
});

test('shows hours without an amount before 2026', async () => {
    await openCalendar({ today: '2025-12-10', entries: [buildShiftRow('duty24', '2025-12-12')] });

    expect(screen.getByText('24 saat')).toBeOnTheScreen();
    expect(listAmounts()).toEqual([]);
});

test('warns of outdated coefficients in January 2027', async () => {
    await openCalendar({ today: '2027-01-10', entries: [buildShiftRow('duty24', '2027-01-12')] });

    expect(screen.getByText(/güncel olmayabilir/)).toBeOnTheScreen();
});

test('says when the religious holidays of a year are unknown', async () => {
    await openCalendar({ today: '2029-02-01' });

    expect(screen.getByText(/^2029 yılının Ramazan ve Kurban/)).toBeOnTheScreen();
});
