import { act, fireEvent, screen } from '@testing-library/react-native';
import seededTypes from '../src/data/shiftTypes.json';
import { listShiftEntries } from '../src/database/shiftRepository';
import {
    choose,
    openApp,
    openTab,
    pickDateTime,
    press,
    restartApp,
    typeText,
    waitForIdle,
} from './support/app';
import { buyPremium, queryPaywall } from './support/premium';
import { readRows } from './support/testDatabase';

const OWN_ENTRY = {
    id: 'own-entry',
    date: '2026-11-03',
    start: '16:00',
    end: '08:00',
    typeId: seededTypes.duty16.id,
    note: 'Ayşe’nin yerine',
    patternRunId: null,
};

const openCalendar = async options => {
    const services = await openApp({ today: '2026-11-01', isPremium: true, ...options });
    await openTab('Takvim');
    return services;
};

const openEditor = async options => {
    const services = await openCalendar(options);
    await press('Düzen uygula');
    return services;
};

const listEntries = database => listShiftEntries(database, '2026-01-01', '2028-12-31');

const listEntryTimes = async database =>
    (await listEntries(database)).map(({ date, start, end }) => `${date} ${start}-${end}`);

const applyPreset = async name => {
    await choose(name);
    await press('Uygula');
};

const expireSubscription = async ({ billing }) => {
    await act(async () => billing.expireSubscription());
    await waitForIdle();
};

const undoRunFromList = async name => {
    await press(name);
    await press('Düzeni geri al');
};

describe('applying a preset', () => {
    test('places a 12/36 entry every 48 hours for 30 days', async () => {
        const { database } = await openEditor();

        await applyPreset('12/36');

        const days = '01 03 05 07 09 11 13 15 17 19 21 23 25 27 29'.split(' ');
        expect(await listEntryTimes(database)).toEqual(days.map(day => `2026-11-${day} 08:00-20:00`));
    });

    test('removes every entry with Undo in the toast', async () => {
        const { database } = await openEditor();
        await applyPreset('12/36');
        expect(screen.getByText('15 vardiya takvime eklendi')).toBeOnTheScreen();

        await press('Geri al');

        expect(await listEntries(database)).toEqual([]);
    });

    test('returns to the calendar at the month of the start date', async () => {
        await openEditor();
        await pickDateTime('Başlangıç tarihi', '2027-02-01');

        await press('Uygula');

        expect(screen.getByText('Şubat 2027')).toBeOnTheScreen();
    });

    test('applies once on a double tap', async () => {
        const { database } = await openEditor();
        const button = screen.getByRole('button', { name: 'Uygula' });

        fireEvent.press(button);
        fireEvent.press(button);
        await waitForIdle();

        expect(await readRows(database, 'pattern_runs')).toHaveLength(1);
    });

    test('uses the chosen start time', async () => {
        const { database } = await openEditor();

        await pickDateTime('Başlangıç saati', '19:00');
        await applyPreset('12/36');

        expect((await listEntries(database))[0]).toMatchObject({
            start: '19:00',
            end: '07:00',
            typeId: seededTypes.nightShift.id,
        });
    });

    test('uses the chosen type', async () => {
        const { database } = await openEditor();
        await press('20:00–08:00 vardiyası: Gece');
        await choose('İcap');

        await press('Uygula');

        const [dayEntry, nightEntry] = await listEntries(database);
        expect([dayEntry.typeId, nightEntry.typeId]).toEqual([
            seededTypes.dayShift.id,
            seededTypes.onCall.id,
        ]);
    });

    test('starts from the chosen day of the cycle', async () => {
        const { database } = await openEditor();
        await press('Döngünün 1. günü');
        await choose('3. gün · Dinlenme');

        await press('Uygula');

        expect((await listEntryTimes(database))[0]).toBe('2026-11-02 08:00-20:00');
    });

    test('keeps the editor open after a failed write, and applies on a retry', async () => {
        const { database } = await openEditor();
        jest.spyOn(database, 'executeBatch').mockRejectedValueOnce(new Error('disk full'));
        await applyPreset('12/36');
        expect(screen.getByText('Değişiklik kaydedilemedi. Lütfen yeniden deneyin.')).toBeOnTheScreen();

        await press('Uygula');

        expect(await listEntries(database)).toHaveLength(15);
    });
});

describe('the range and its preview', () => {
    test('shows the first days, the count and the hours', async () => {
        await openEditor();

        expect(screen.getByLabelText('2 Kasım Pazartesi, Gece, 20:00–08:00')).toBeOnTheScreen();
        expect(screen.getByText('20 vardiya')).toBeOnTheScreen();
        expect(screen.getByText('30 gün · 240 saat')).toBeOnTheScreen();
    });

    test('keeps the chosen length when the start date changes', async () => {
        await openEditor();
        await choose('3 ay');

        await pickDateTime('Başlangıç tarihi', '2027-01-01');

        expect(screen.getByLabelText('Bitiş tarihi: 31 Mart 2027')).toBeOnTheScreen();
    });

    test('keeps a picked end date when the start date changes', async () => {
        await openEditor();
        await pickDateTime('Bitiş tarihi', '2026-12-20');

        await pickDateTime('Başlangıç tarihi', '2026-11-10');

        expect(screen.getByLabelText('Bitiş tarihi: 20 Aralık 2026')).toBeOnTheScreen();
    });

    test('rejects 367 days', async () => {
        const { database } = await openEditor();

        await pickDateTime('Bitiş tarihi', '2027-11-02');
        await press('Uygula');

        expect(screen.getByText('En fazla 366 gün seçebilirsiniz; şu an 367 gün seçili.')).toBeOnTheScreen();
        expect(await listEntries(database)).toEqual([]);
    });

    test('says how many leave days stay free', async () => {
        await openEditor({
            tables: { leaves: [{ id: 'leave', startDate: '2026-11-26', endDate: '2026-12-04' }] },
        });

        expect(screen.getByText(/5 gün izinlisiniz/)).toBeOnTheScreen();
    });

    test('explains why a range inside a leave cannot be applied', async () => {
        await openEditor({
            tables: { leaves: [{ id: 'leave', startDate: '2026-11-01', endDate: '2026-11-30' }] },
        });

        await press('Uygula');

        expect(screen.getByText(/vardiya denk gelmiyor/)).toBeOnTheScreen();
    });
});

describe('with entries in the range', () => {
    const openPrompt = async () => {
        const services = await openEditor({ tables: { shift_entries: [OWN_ENTRY] } });
        await applyPreset('12/36');
        return services;
    };

    test('changes nothing on Cancel', async () => {
        const { database } = await openPrompt();

        await press('Vazgeç');

        expect(await listEntries(database)).toEqual([OWN_ENTRY]);
    });

    test('replaces them on Replace', async () => {
        const { database } = await openPrompt();

        await press('Değiştir');

        expect((await listEntryTimes(database))[1]).toBe('2026-11-03 08:00-20:00');
    });

    test('returns to the calendar after Replace', async () => {
        await openPrompt();

        await press('Değiştir');

        expect(screen.getByRole('button', { name: 'Hızlı ekle' })).toBeOnTheScreen();
    });

    test('keeps the editor open after a failed Replace, and applies on a retry', async () => {
        const { database } = await openPrompt();
        jest.spyOn(database, 'executeBatch').mockRejectedValueOnce(new Error('disk full'));
        await press('Değiştir');

        await press('Uygula');
        await press('Değiştir');

        expect(await listEntries(database)).toHaveLength(15);
    });

    test('skips their dates on Keep mine', async () => {
        const { database } = await openPrompt();

        await press('Kayıtlarımı koru');

        expect((await listEntryTimes(database)).slice(0, 3)).toEqual([
            '2026-11-01 08:00-20:00',
            '2026-11-03 16:00-08:00',
            '2026-11-05 08:00-20:00',
        ]);
    });

    test('restores them with their notes on Undo', async () => {
        const { database } = await openPrompt();
        await press('Değiştir');

        await press('Geri al');

        expect(await listEntries(database)).toEqual([OWN_ENTRY]);
    });

    test('does not offer Keep mine when it would add nothing', async () => {
        await openEditor();
        await applyPreset('12/36');
        await press('Düzen uygula');

        await applyPreset('12/36');

        expect(screen.getByText('Bu tarihlerde 15 kaydınız var')).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Kayıtlarımı koru' })).toBeNull();
    });
});

describe('a custom cycle', () => {
    const buildCycle = async dayNames => {
        const services = await openEditor();
        await choose('Kendi döngüm');
        for (const name of dayNames) {
            await press(`Ekle: ${name}`);
        }
        return services;
    };

    test('repeats the added days', async () => {
        const { database } = await buildCycle(['Gündüz', 'Nöbet 16', 'Dinlenme', 'Dinlenme']);

        await press('Uygula');

        expect((await listEntryTimes(database)).slice(0, 3)).toEqual([
            '2026-11-01 08:00-20:00',
            '2026-11-02 16:00-08:00',
            '2026-11-05 08:00-20:00',
        ]);
    });

    test('uses the edited times of a day', async () => {
        const { database } = await buildCycle(['Gündüz']);
        await press(/^1\. gün/);
        await pickDateTime('Bitiş', '17:30');
        await press('Tamam');

        await press('Uygula');

        expect((await listEntryTimes(database))[0]).toBe('2026-11-01 08:00-17:30');
    });

    test('removes a day from the middle', async () => {
        await buildCycle(['Gündüz', 'Gece', 'Dinlenme']);

        await press(/^2\. gün/);
        await press('Günü çıkar');

        expect(screen.getByLabelText('2 Kasım Pazartesi, Dinlenme')).toBeOnTheScreen();
    });

    test('needs at least one shift', async () => {
        await buildCycle(['Dinlenme']);

        await press('Uygula');

        expect(screen.getByText('Döngüye en az bir vardiya ekleyin.')).toBeOnTheScreen();
    });

    test('warns about a shift that runs into the next one', async () => {
        await buildCycle(['Dinlenme', 'Gece', 'Gündüz']);

        await press(/^3\. gün/);
        await pickDateTime('Başlangıç', '07:00');
        await press('Tamam');

        expect(screen.getByText(/^2\. günün vardiyası .* çakışıyor/)).toBeOnTheScreen();
    });

    test('accepts no day after the 42nd', async () => {
        const shift = { typeId: seededTypes.dayShift.id, start: '08:00', end: '20:00' };
        const run = {
            id: 'run',
            sequenceNumber: 1,
            patternKey: 'custom',
            cycleJson: JSON.stringify([shift, ...Array(40).fill(null)]),
            startDate: '2026-09-01',
            endDate: '2026-09-30',
            createdAt: '2026-09-01T06:00:00.000Z',
        };
        await openEditor({ tables: { pattern_runs: [run] } });
        await choose('Kendi döngüm');

        await press('Ekle: Dinlenme');

        expect(screen.getByText('Bir döngü en fazla 42 gün olabilir.')).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Ekle: Dinlenme' })).toBeNull();
    });

    test('is offered again after a restart', async () => {
        const services = await buildCycle(['Gece', 'Dinlenme']);
        await press('Uygula');
        await restartApp(services);
        await openTab('Takvim');
        await press('Düzen uygula');

        await choose('Kendi döngüm');

        expect(screen.getByText('2 günlük döngü')).toBeOnTheScreen();
    });

    test('is not discarded without a question', async () => {
        await buildCycle(['Gece']);

        await press('Geri');

        expect(screen.getByText('Değişiklikler kaydedilmedi')).toBeOnTheScreen();
    });
});

describe('the list of runs', () => {
    test('says what to do when it is empty', async () => {
        await openCalendar();

        await press(/Uygulanan düzenler/);

        expect(screen.getByText('Henüz düzen uygulamadınız')).toBeOnTheScreen();
    });

    test('undoes a run after premium has expired and the app has restarted', async () => {
        const services = await openEditor();
        await applyPreset('24/48');
        await expireSubscription(services);
        await restartApp(services);
        await openTab('Takvim');
        await press(/Uygulanan düzenler/);

        await undoRunFromList(/^24\/48/);

        expect(await listEntries(services.database)).toEqual([]);
    });

    test('keeps an entry that was edited in the calendar', async () => {
        const { database } = await openEditor();
        await applyPreset('12/36');
        await press(/^3 Kasım/);
        await press(/^Gündüz/);
        await typeText('Not', 'Acil servis');
        await press('Kaydet');
        await press(/Uygulanan düzenler/);

        await undoRunFromList(/^12\/36/);

        expect(await listEntries(database)).toMatchObject([{ date: '2026-11-03', note: 'Acil servis' }]);
    });

    test('warns that a replaced entry would return on a leave day', async () => {
        const leaves = [{ id: 'leave', startDate: OWN_ENTRY.date, endDate: OWN_ENTRY.date }];
        await openEditor({ tables: { shift_entries: [OWN_ENTRY], leaves } });
        await applyPreset('12/36');
        await press('Değiştir');
        await press(/Uygulanan düzenler/);

        await press(/^12\/36/);

        expect(screen.getByText('Geri gelecek 1 kayıt izin günlerinize denk geliyor.')).toBeOnTheScreen();
    });

    describe('with two overlapping runs', () => {
        const openRuns = async () => {
            const services = await openEditor();
            await applyPreset('12/36');
            await press('Düzen uygula');
            await applyPreset('24/48');
            await press('Değiştir');
            await press(/Uygulanan düzenler/);
            return services;
        };

        test('names the newer run that must be undone first', async () => {
            await openRuns();

            await press(/^12\/36/);

            expect(screen.getByText(/“24\/48” \(1–30 Kas 2026\)/)).toBeOnTheScreen();
            expect(screen.queryByRole('button', { name: 'Düzeni geri al' })).toBeNull();
        });

        test('undoes both, newest first', async () => {
            const { database } = await openRuns();

            await undoRunFromList(/^24\/48/);
            await undoRunFromList(/^12\/36/);

            expect(await listEntries(database)).toEqual([]);
        });
    });
});

describe('premium', () => {
    test('opens the editor after a purchase', async () => {
        await openEditor({ isPremium: false });

        await buyPremium();

        expect(screen.getByRole('button', { name: 'Uygula' })).toBeOnTheScreen();
    });

    test('opens the Paywall when it expires while the editor is open', async () => {
        const services = await openEditor();
        await expireSubscription(services);

        await press('Uygula');

        expect(queryPaywall()).toBeOnTheScreen();
        expect(await listEntries(services.database)).toEqual([]);
    });
});
