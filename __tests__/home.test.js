import { screen, within } from '@testing-library/react-native';
import shiftTypes from '../src/data/shiftTypes.json';
import {
    advanceTime,
    openApp,
    openTab,
    press,
    restartApp,
    returnToForeground,
    waitForIdle,
} from './support/app';

const buildDuty = date => ({ id: date, date, start: '08:00', end: '08:00', typeId: shiftTypes.duty24.id });

const buildSalaryMonth = (month, netKurus) => ({
    id: month,
    month,
    netKurus,
    createdAt: '2026-10-01T06:00:00.000Z',
});

test.each([
    ['teacher', ['Ek ders ve DYK', 'Nöbet ve icap', 'Zam', 'Yıllık izin']],
    ['health', ['Nöbet ve icap', 'Fazla mesai', 'Zam', 'Yıllık izin']],
    ['police', ['Vardiyalar', 'Harcırah', 'Fazla mesai', 'Yıllık izin']],
    ['admin', ['Zam', 'Yıllık izin', 'Fazla mesai', 'Harcırah']],
])('orders the tools of the profession %s', async (profession, titles) => {
    await openApp({ settings: { profession } });

    const tiles = within(screen.getByTestId('tool-grid')).getAllByRole('button');

    expect(tiles.map(tile => within(tile).getAllByText(/./)[0].props.children)).toEqual(titles);
});

test("shows this month's duty hours and estimated pay", async () => {
    await openApp({ tables: { shift_entries: [buildDuty('2026-10-05'), buildDuty('2026-10-17')] } });

    expect(screen.getByText('48 sa')).toBeOnTheScreen();
    expect(screen.getByText('₺7.880,31')).toBeOnTheScreen();
});

test('shows a shift as soon as it is added in the calendar', async () => {
    await openApp();
    await openTab('Takvim');
    await press(/^17 Ekim/);
    await press('Kaydet');

    await openTab('Ana Sayfa');

    expect(screen.getByText(/Sıradaki: Nöbet 24, cumartesi 08:00/)).toBeOnTheScreen();
});

test('shows the last salary and its change', async () => {
    await openApp({
        tables: {
            salary_months: [buildSalaryMonth('2026-08', 4000000), buildSalaryMonth('2026-09', 4400000)],
        },
    });

    expect(screen.getByRole('button', { name: /Eylül 2026/ })).toHaveTextContent(
        /₺44\.000,00Önceki aya göre\+₺4\.000 \(\+%10\)/,
    );
});

test('shows the leave days left on the leave tile', async () => {
    await openApp({
        settings: { serviceStartDate: '2019-04-15' },
        tables: { leaves: [{ id: 'august', startDate: '2026-08-03', endDate: '2026-08-07' }] },
    });

    expect(screen.getByText('15 gün kaldı')).toBeOnTheScreen();
});

test('shows a teacher no leave balance', async () => {
    await openApp({ settings: { profession: 'teacher', serviceStartDate: '2019-04-15' } });

    expect(screen.queryByText(/gün kaldı/)).not.toBeOnTheScreen();
});

test('shows no outdated banner inside the coefficient period', async () => {
    await openApp({ today: '2026-12-31' });

    expect(screen.queryByText(/Değerler güncel olmayabilir/)).toBeNull();
});

test('shows the outdated banner when the app returns to the foreground after the period', async () => {
    const { clock } = await openApp({ today: '2026-12-31' });

    clock.setNow('2027-01-10T09:00');
    await returnToForeground();

    expect(screen.getByText(/Değerler güncel olmayabilir/)).toBeOnTheScreen();
});

test('updates the greeting when the app returns to the foreground on the same day', async () => {
    const { clock } = await openApp({ settings: { fullName: 'Elif Yılmaz' } });

    clock.setNow('2026-10-14T19:00');
    await returnToForeground();

    expect(screen.getByText('İyi akşamlar, Elif')).toBeOnTheScreen();
});

test('keeps the tools usable when the calendar fails to load', async () => {
    const services = await openApp();
    await services.database.execute('ALTER TABLE shift_entries RENAME TO unavailable');

    await restartApp(services);

    expect(screen.getByText(/Bu bölüm yüklenemedi/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Fazla mesai/ })).toBeOnTheScreen();
});

test('mounts the other tabs while the user stays on Home', async () => {
    await openApp();

    await advanceTime(3000);
    await waitForIdle();

    expect(screen.getByText('Mazeret izni', { includeHiddenElements: true })).not.toBeVisible();
});
