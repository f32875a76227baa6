import { screen } from '@testing-library/react-native';
import { choose, pickDateTime, press, typeText } from './support/app';
import { failNextWrite, openCalendar, pressDay, readEntries } from './support/calendar';
import { buildShiftRow } from './support/shifts';

const DUTY = buildShiftRow('duty24', '2026-10-17', { note: 'Acil servis' });
const PATTERN_RUN = {
    id: 'run',
    sequenceNumber: 1,
    patternKey: 'custom',
    cycleJson: '{}',
    startDate: '2026-10-01',
    endDate: '2026-10-31',
    createdAt: '2026-10-01T06:00:00.000Z',
};
const PATTERN_DUTY_OPTIONS = {
    entries: [{ ...DUTY, patternRunId: 'run' }],
    tables: { pattern_runs: [PATTERN_RUN] },
};

const openNewEntry = async (dayAndMonth, options) => {
    const services = await openCalendar(options);
    await pressDay(dayAndMonth);
    return services;
};

const openStoredDuty = async (options = { entries: [DUTY] }) => {
    const services = await openCalendar(options);
    await pressDay('17 Ekim');
    await press(/^Nöbet 24/);
    return services;
};

describe('new entry', () => {
    test('stores the type, times and note', async () => {
        const services = await openNewEntry('5 Ekim');
        await choose('İcap');
        await pickDateTime('Başlangıç', '17:30');
        await typeText('Not', " Ar-Ge <B> & 'x' ");

        await press('Kaydet');

        expect(await readEntries(services)).toEqual([
            buildShiftRow('onCall', '2026-10-05', {
                id: expect.any(String),
                start: '17:30',
                note: "Ar-Ge <B> & 'x'",
            }),
        ]);
    });

    test('shows that 08:00 to 08:00 ends on the next day', async () => {
        await openNewEntry('5 Ekim');

        expect(screen.getByText('24 saat · ertesi gün biter')).toBeOnTheScreen();
    });

    test('updates the duration with the end time', async () => {
        await openNewEntry('5 Ekim');

        await pickDateTime('Bitiş', '16:10');

        expect(screen.getByText('8 sa 10 dk')).toBeOnTheScreen();
    });

    test('warns of an overlap with the previous night', async () => {
        await openNewEntry('11 Ekim', { entries: [buildShiftRow('nightShift', '2026-10-10')] });

        await pickDateTime('Başlangıç', '07:00');

        expect(screen.getByText(/^10 Ekim 20:00–08:00/)).toBeOnTheScreen();
    });

    test('saves an overlapping entry from the list of a day', async () => {
        const services = await openNewEntry('17 Ekim', { entries: [DUTY] });
        await press('Ekle');

        await press('Kaydet');

        expect(await readEntries(services)).toHaveLength(2);
    });

    test('rejects a national ID in the note', async () => {
        const services = await openNewEntry('5 Ekim');
        await typeText('Not', '12345678901');

        await press('Kaydet');

        expect(screen.getByText(/kimlik numarasına benziyor/)).toBeOnTheScreen();
        expect(await readEntries(services)).toEqual([]);
    });

    test('keeps the form after a failed save', async () => {
        const services = await openNewEntry('5 Ekim');
        await typeText('Not', 'Acil servis');
        failNextWrite(services);

        await press('Kaydet');

        expect(screen.getByText(/kaydedilemedi/)).toBeOnTheScreen();
        expect(screen.getByDisplayValue('Acil servis')).toBeOnTheScreen();
    });
});

describe('stored entry', () => {
    test('is updated in place', async () => {
        const services = await openStoredDuty();
        await pickDateTime('Bitiş', '20:00');

        await press('Kaydet');

        expect(await readEntries(services)).toEqual([{ ...DUTY, end: '20:00' }]);
    });

    test('is shown in its new month after its date changes', async () => {
        await openStoredDuty();
        await pickDateTime('Tarih', '2026-11-03');

        await press('Kaydet');

        expect(screen.getByLabelText('3 Kasım Salı, Nöbet 24: 24 saat')).toBeOnTheScreen();
    });

    test('is deleted', async () => {
        const services = await openStoredDuty();

        await press('Sil');

        expect(await readEntries(services)).toEqual([]);
    });

    test('is restored whole by Undo', async () => {
        const services = await openStoredDuty(PATTERN_DUTY_OPTIONS);
        await press('Sil');

        await press('Geri al');

        expect(await readEntries(services)).toEqual(PATTERN_DUTY_OPTIONS.entries);
    });

    test('leaves its pattern run when edited', async () => {
        const services = await openStoredDuty(PATTERN_DUTY_OPTIONS);
        await typeText('Not', 'Yoğun bakım');

        await press('Kaydet');

        expect(await readEntries(services)).toMatchObject([{ patternRunId: null }]);
    });

    test('stays in its pattern run when saved unchanged', async () => {
        const services = await openStoredDuty(PATTERN_DUTY_OPTIONS);

        await press('Kaydet');

        expect(await readEntries(services)).toMatchObject([{ patternRunId: 'run' }]);
    });
});

describe('duty swap', () => {
    const swapDuty = async newDate => {
        await press(/^Nöbet değişimi/);
        await pickDateTime('Yeni tarih', newDate);
        await typeText('Meslektaşınızın adı soyadı', 'Ayşe Demir');
        await press('Taşı ve dilekçeyi aç');
    };

    test('moves the entry out of its pattern run to the new date', async () => {
        const services = await openStoredDuty(PATTERN_DUTY_OPTIONS);

        await swapDuty('2026-11-03');

        expect(await readEntries(services)).toEqual([
            {
                ...DUTY,
                date: '2026-11-03',
                note: 'Acil servis\n17 Ekim nöbeti yerine; Ayşe Demir ile değişildi.',
            },
        ]);
    });

    test.each(['17.10.2026', '03.11.2026', '08:00–08:00', 'Ayşe DEMİR'])(
        'puts %s in the petition',
        async expectedText => {
            const { clipboard } = await openStoredDuty();
            await swapDuty('2026-11-03');
            const copyText = jest.spyOn(clipboard, 'copyText');

            await press('Kopyala');

            expect(copyText).toHaveBeenCalledWith(expect.stringContaining(expectedText));
        },
    );

    test('keeps edits made just before the swap', async () => {
        const services = await openStoredDuty();
        await typeText('Not', 'Yoğun bakım');

        await swapDuty('2026-11-03');

        expect(await readEntries(services)).toEqual([
            {
                ...DUTY,
                date: '2026-11-03',
                note: 'Yoğun bakım\n17 Ekim nöbeti yerine; Ayşe Demir ile değişildi.',
            },
        ]);
    });

    test('rejects the current date', async () => {
        await openStoredDuty();

        await swapDuty('2026-10-17');

        expect(screen.getByText(/farklı bir gün seçin/)).toBeOnTheScreen();
    });

    test('warns when the new date is a leave day', async () => {
        const leaves = [{ id: 'leave', startDate: '2026-11-02', endDate: '2026-11-06' }];
        await openStoredDuty({ entries: [DUTY], tables: { leaves } });
        await press(/^Nöbet değişimi/);

        await pickDateTime('Yeni tarih', '2026-11-03');

        expect(screen.getByText('Bu tarihte izinlisiniz')).toBeOnTheScreen();
    });

    test('is reverted by Undo', async () => {
        const services = await openStoredDuty();
        await swapDuty('2026-11-03');

        await press('Geri al');

        expect(await readEntries(services)).toEqual([DUTY]);
    });

    test('opens no petition when the move fails', async () => {
        const services = await openStoredDuty();
        failNextWrite(services);

        await swapDuty('2026-11-03');

        expect(screen.queryByRole('button', { name: 'Kopyala' })).toBeNull();
    });
});
