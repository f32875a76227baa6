import { fireEvent, screen } from '@testing-library/react-native';
import { choose, openTab, press, waitForIdle } from './support/app';
import { failNextWrite, getDay, openCalendar, pressDay, readEntries } from './support/calendar';
import { queryPaywall } from './support/premium';
import { buildShiftRow } from './support/shifts';

const LEAVES = [{ id: 'leave', startDate: '2026-10-19', endDate: '2026-10-23' }];

const readEntryDates = async services => (await readEntries(services)).map(entry => entry.date).sort();

describe('month grid', () => {
    test('hints at tapping a day while the month is empty', async () => {
        await openCalendar();

        expect(screen.getByText(/bir güne dokunun/)).toBeOnTheScreen();
    });

    test('names today and every entry of a day', async () => {
        await openCalendar({
            entries: [buildShiftRow('onCall', '2026-10-14'), buildShiftRow('other', '2026-10-14')],
        });

        expect(getDay('14 Ekim')).toHaveAccessibleName(
            '14 Ekim Çarşamba, bugün, Diğer: 8 saat, İcap: 16 saat',
        );
    });

    test('marks an eve and a bayram in words', async () => {
        await openCalendar();

        expect(getDay('28 Ekim')).toHaveTextContent('28Arife');
        expect(getDay('29 Ekim')).toHaveTextContent('29Bayram');
    });

    test('returns to the current month in one tap', async () => {
        await openCalendar();
        await press('Sonraki ay');
        await press('Sonraki ay');

        await press('Bugün');

        expect(screen.getByText('Ekim 2026')).toBeOnTheScreen();
    });

    test('marks each day of a leave', async () => {
        await openCalendar({ tables: { leaves: LEAVES } });

        expect(screen.getAllByLabelText(/^\d+ Ekim .*Yıllık izin/)).toHaveLength(5);
    });

    test('opens a leave from the list of one of its days', async () => {
        await openCalendar({ tables: { leaves: LEAVES }, settings: { serviceStartDate: '2019-04-15' } });
        await pressDay('21 Ekim');

        await press(/^Yıllık izin/);

        expect(screen.getByLabelText(/: 19 Ekim 2026$/)).toBeOnTheScreen();
    });

    test('offers a retry when a month cannot be read', async () => {
        const { database } = await openCalendar();
        await press('Ekim 2026');
        jest.spyOn(database, 'execute').mockRejectedValueOnce(new Error('disk I/O error'));
        await press('Aralık 2026', 'radio');

        await press('Yeniden dene');

        expect(screen.getByText('Aralık 2026')).toBeOnTheScreen();
    });

    test('shows the next month from rows that it has already read', async () => {
        const { database } = await openCalendar();
        jest.spyOn(database, 'execute').mockRejectedValue(new Error('disk I/O error'));

        await press('Sonraki ay');

        expect(screen.getByText('Kasım 2026')).toBeOnTheScreen();
    });

    test('opens the Paywall when a free user applies a pattern', async () => {
        await openCalendar();

        await press('Düzen uygula');

        expect(queryPaywall()).toBeOnTheScreen();
    });
});

describe('quick add', () => {
    const startQuickAdd = async options => {
        const services = await openCalendar(options);
        await press('Hızlı ekle');
        return services;
    };

    const pressDaysAtOnce = async days => {
        days.forEach(day => fireEvent.press(getDay(day)));
        await waitForIdle();
    };

    test('adds the chosen type at its default times', async () => {
        const services = await startQuickAdd();
        await choose('Gece');

        await pressDay('5 Ekim');

        expect(await readEntries(services)).toEqual([
            buildShiftRow('nightShift', '2026-10-05', { id: expect.any(String) }),
        ]);
    });

    test.each([
        ['teacher', 'Okul nöbeti'],
        ['police', 'Gündüz'],
    ])('starts a %s on %s', async (profession, typeName) => {
        await startQuickAdd({ settings: { profession } });

        expect(screen.getByRole('radio', { name: typeName })).toBeChecked();
    });

    test('removes only its own entry on a second tap', async () => {
        const storedEntry = buildShiftRow('duty24', '2026-10-05', { note: 'Acil' });
        const services = await startQuickAdd({ entries: [storedEntry] });

        await pressDay('5 Ekim');
        await pressDay('5 Ekim');

        expect(await readEntries(services)).toEqual([storedEntry]);
    });

    test('counts every tap that arrives before a write ends', async () => {
        const services = await startQuickAdd();

        await pressDaysAtOnce(['5 Ekim', '8 Ekim', '5 Ekim', '11 Ekim', '8 Ekim', '8 Ekim']);

        expect(await readEntryDates(services)).toEqual(['2026-10-08', '2026-10-11']);
    });

    test('continues in the next month', async () => {
        const services = await startQuickAdd();
        await pressDay('30 Ekim');
        await press('Sonraki ay');

        await pressDay('2 Kasım');

        expect(await readEntryDates(services)).toEqual(['2026-10-30', '2026-11-02']);
    });

    test('warns when the added entry overlaps another', async () => {
        await startQuickAdd({ entries: [buildShiftRow('onCall', '2026-10-05')] });

        await pressDay('5 Ekim');

        expect(screen.getByText('5 Ekim: çakışma var')).toBeOnTheScreen();
    });

    test('adds the entry on the tap after a failed write', async () => {
        const services = await startQuickAdd();
        failNextWrite(services);
        await pressDay('5 Ekim');

        await pressDay('5 Ekim');

        expect(await readEntryDates(services)).toEqual(['2026-10-05']);
    });

    test('finishes when another tab opens', async () => {
        await startQuickAdd();
        await openTab('Ana Sayfa');

        await openTab('Takvim');

        expect(screen.queryByRole('button', { name: 'Bitti' })).toBeNull();
    });

    test('opens the list of a day again after it is finished', async () => {
        await startQuickAdd();
        await pressDay('5 Ekim');
        await press('Bitti');

        await pressDay('5 Ekim');

        expect(screen.getByRole('button', { name: 'Ekle' })).toBeOnTheScreen();
    });
});
