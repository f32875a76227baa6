import { fireEvent, screen } from '@testing-library/react-native';
import shiftTypes from '../src/data/shiftTypes.json';
import { openApp, openTab, pickDateTime, press, restartApp, waitForIdle } from './support/app';
import { readRows } from './support/testDatabase';

const RANGE = { startDate: '2027-01-25', endDate: '2027-02-05' };
const STORED_LEAVE = { id: 'winter', ...RANGE, plannedInYear: null };
const STORED_LEAVE_ROW = /25 Oca – 5 Şub 2027/;

const buildDuty = date => ({ id: date, date, start: '08:00', end: '08:00', typeId: shiftTypes.duty24.id });

const openPlanner = async ({ today = '2027-01-10', settings, tables } = {}) => {
    const services = await openApp({
        today,
        settings: { serviceStartDate: '2019-04-15', ...settings },
        tables,
    });
    await press(/Yıllık izin/);
    return services;
};

const planLeave = async ({ startDate, endDate }) => {
    await press('İzin planla');
    await pickDateTime('İznin ilk günü', startDate);
    await pickDateTime('İznin son günü', endDate);
};

describe('planning', () => {
    test('shows the days charged and the return date', async () => {
        await openPlanner();

        await planLeave(RANGE);

        expect(screen.getAllByText('12 gün')).not.toHaveLength(0);
        expect(screen.getByText('8 Şubat 2027')).toBeOnTheScreen();
    });

    test('lists a saved leave and lowers the balance', async () => {
        await openPlanner();
        await planLeave(RANGE);

        await press('Kaydet');

        expect(screen.getByRole('button', { name: STORED_LEAVE_ROW })).toBeOnTheScreen();
        expect(screen.getByText('8 gün')).toBeOnTheScreen();
    });

    test('still asks for the carryover after a leave is planned for next year', async () => {
        await openPlanner({ today: '2026-12-10' });
        await planLeave(RANGE);

        await press('Kaydet');

        expect(screen.getByText('Girilmedi')).toBeOnTheScreen();
    });

    test('carries the days of the planning year over New Year', async () => {
        const services = await openPlanner({ today: '2026-12-10' });
        await planLeave(RANGE);
        await press('Kaydet');

        services.clock.setNow('2027-01-10T09:00');
        await restartApp(services);

        expect(screen.getByText('28 gün kaldı')).toBeOnTheScreen();
    });

    test('names the error of a stored leave before the service start instead of opening its petition', async () => {
        await openPlanner({
            settings: { serviceStartDate: '2027-01-08' },
            tables: { leaves: [{ id: 'early', startDate: '2027-01-04', endDate: '2027-01-05' }] },
        });
        await press(/^4–5 Oca/);

        await press('Dilekçe hazırla');

        expect(screen.getByText('İzin, göreve başlama tarihinizden önce başlayamaz.')).toBeOnTheScreen();
    });

    test('saves once on a double tap', async () => {
        const { database } = await openPlanner();
        await planLeave(RANGE);
        const executeBatch = jest.spyOn(database, 'executeBatch');

        fireEvent.press(screen.getByRole('button', { name: 'Kaydet' }));
        fireEvent.press(screen.getByRole('button', { name: 'Kaydet' }));
        await waitForIdle();

        expect(executeBatch).toHaveBeenCalledTimes(1);
    });

    test('warns about a leave over the balance and still saves it', async () => {
        const { database } = await openPlanner();
        await planLeave({ startDate: '2027-06-01', endDate: '2027-06-25' });
        expect(screen.getByText('Bakiyenizi 5 gün aşıyor')).toBeOnTheScreen();

        await press('Kaydet');

        expect(await readRows(database, 'leaves')).toHaveLength(1);
    });

    test('refuses a leave that overlaps another', async () => {
        const { database } = await openPlanner({ tables: { leaves: [STORED_LEAVE] } });
        await planLeave({ startDate: '2027-02-05', endDate: '2027-02-10' });

        await press('Kaydet');

        expect(screen.getByText(/^25 Oca – 5 Şub 2027 izninizle çakışıyor/)).toBeOnTheScreen();
        expect(await readRows(database, 'leaves')).toEqual([STORED_LEAVE]);
    });

    test('notes a year whose religious holidays are not bundled', async () => {
        await openPlanner();

        await planLeave({ startDate: '2029-02-12', endDate: '2029-02-16' });

        expect(screen.getByText(/^2029 yılının Ramazan ve Kurban Bayramı/)).toBeOnTheScreen();
    });

    test('moves an end on Sunday to Friday on request', async () => {
        await openPlanner();
        await planLeave({ startDate: '2027-01-25', endDate: '2027-01-31' });

        await press(/2 gün daha az izin kullanın/);

        expect(screen.getByRole('button', { name: 'İznin son günü: 29 Ocak 2027' })).toBeOnTheScreen();
    });

    test('saves a leave without a service start', async () => {
        const { database } = await openPlanner({ settings: { serviceStartDate: null } });
        await planLeave(RANGE);

        await press('Kaydet');

        expect(await readRows(database, 'leaves')).toMatchObject([RANGE]);
    });

    test('keeps the dates when the save fails', async () => {
        const { database } = await openPlanner();
        await planLeave(RANGE);
        jest.spyOn(database, 'executeBatch').mockRejectedValueOnce(new Error('disk full'));

        await press('Kaydet');

        expect(screen.getByText('Değişiklik kaydedilemedi. Lütfen yeniden deneyin.')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'İznin son günü: 5 Şubat 2027' })).toBeOnTheScreen();
    });

    test('keeps a leave planned in autumn on that year’s balance after New Year', async () => {
        const services = await openPlanner({ today: '2026-10-14' });
        await planLeave(RANGE);
        await press('Kaydet');

        services.clock.setNow('2027-01-10T09:00');
        await restartApp(services);
        await press(/Yıllık izin/);

        expect(screen.getByText('28 gün')).toBeOnTheScreen();
    });
});

describe('shifts in the range', () => {
    const requestSaveOverShift = async () => {
        const shifts = ['2027-01-24', '2027-01-25', '2027-02-05', '2027-02-06'].map(buildDuty);
        const { database } = await openPlanner({ tables: { shift_entries: shifts } });
        await planLeave(RANGE);
        await press('Kaydet');
        return database;
    };

    test.each([
        ['Kayıtları sil ve izni kaydet', ['2027-01-24', '2027-02-06']],
        ['Kayıtlar kalsın, izni kaydet', ['2027-01-24', '2027-01-25', '2027-02-05', '2027-02-06']],
    ])('saves the leave after “%s” with the shifts of %j', async (answer, expectedDates) => {
        const database = await requestSaveOverShift();

        await press(answer);

        expect(await readRows(database, 'leaves')).toMatchObject([RANGE]);
        expect((await readRows(database, 'shift_entries')).map(entry => entry.date)).toEqual(expectedDates);
    });

    test('saves nothing when the question is cancelled', async () => {
        const database = await requestSaveOverShift();

        await press('Vazgeç');

        expect(await readRows(database, 'leaves')).toEqual([]);
    });
});

describe('a stored leave', () => {
    const openStoredLeave = async tables => {
        const services = await openPlanner({ tables: { leaves: [STORED_LEAVE], ...tables } });
        await press(STORED_LEAVE_ROW);
        return services;
    };

    test('is updated in place', async () => {
        const { database } = await openStoredLeave();

        await pickDateTime('İznin son günü', '2027-01-29');
        await press('Kaydet');

        expect(await readRows(database, 'leaves')).toEqual([{ ...STORED_LEAVE, endDate: '2027-01-29' }]);
    });

    test('keeps its planning year when it is edited after New Year', async () => {
        const { database } = await openStoredLeave({ leaves: [{ ...STORED_LEAVE, plannedInYear: 2026 }] });
        await pickDateTime('İznin son günü', '2027-01-29');

        await press('Kaydet');

        expect(await readRows(database, 'leaves')).toMatchObject([
            { endDate: '2027-01-29', plannedInYear: 2026 },
        ]);
    });

    test('is deleted', async () => {
        const { database } = await openStoredLeave();

        await press('İzni sil');

        expect(await readRows(database, 'leaves')).toEqual([]);
    });

    test('is restored by Undo', async () => {
        await openStoredLeave();
        await press('İzni sil');

        await press('Geri al');

        expect(screen.getByRole('button', { name: STORED_LEAVE_ROW })).toBeOnTheScreen();
    });

    test('opens its petition with the years, dates and day count', async () => {
        const { clipboard } = await openStoredLeave({ leave_carryovers: [{ year: 2027, dayCount: 5 }] });

        await press('Dilekçe hazırla');
        await press('Kopyala');

        expect(clipboard.copiedTexts[0]).toMatch(/2026 ve 2027 .*12 gün.*25\.01\.2027.*08\.02\.2027/s);
    });
});

describe('the calendar', () => {
    const saveLeaveAfterViewingCalendar = async () => {
        await openApp({
            today: '2027-01-10',
            settings: { serviceStartDate: '2019-04-15', workSchedule: 'rotating' },
            tables: { shift_entries: [buildDuty('2027-01-04')] },
        });
        await openTab(/^Takvim/);
        expect(screen.getByText('160 saat')).toBeOnTheScreen();
        await openTab(/^Ana Sayfa/);
        await press(/Yıllık izin/);
        await planLeave(RANGE);
        await press('Kaydet');
        await press('Geri');
        await openTab(/^Takvim/);
    };

    test('marks the days of a saved leave', async () => {
        await saveLeaveAfterViewingCalendar();

        expect(screen.getAllByRole('button', { name: /Ocak .*, Yıllık izin$/ })).toHaveLength(7);
    });

    test('lowers the required hours of a rotating schedule by the weekdays on leave', async () => {
        await saveLeaveAfterViewingCalendar();

        expect(screen.getByText('120 saat')).toBeOnTheScreen();
    });
});
