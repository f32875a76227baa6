import { fireEvent, screen } from '@testing-library/react-native';
import { pickDateTime, press, typeText } from './support/app';
import { getResultBar, openCalculator } from './support/calculators';
import { readRows } from './support/testDatabase';

const OCTOBER_ENTRY = {
    id: 'october',
    date: '2026-10-05',
    durationMinutes: 90,
    note: 'Sayım',
    hourlyRateKurus: 10005,
};
const SEPTEMBER_ENTRY = {
    id: 'september',
    date: '2026-09-30',
    durationMinutes: 60,
    note: null,
    hourlyRateKurus: 5000,
};

const openOvertime = async (entries = [OCTOBER_ENTRY, SEPTEMBER_ENTRY]) => {
    const { database } = await openCalculator('Fazla mesai', { tables: { overtime_entries: entries } });
    return { database, readEntries: () => readRows(database, 'overtime_entries') };
};

const addEntry = async duration => {
    await press(/Mesai ekle/);
    await typeText('Süre', duration);
    await press('Ekle');
};

const expectResult = text => expect(getResultBar()).toHaveTextContent(text, { exact: false });

test('logs 1:10 as 70 minutes on today’s date', async () => {
    const { readEntries } = await openOvertime([]);
    await typeText('Saat ücreti', '60');

    await addEntry('1:10');

    expectResult('₺70,00');
    expect(await readEntries()).toMatchObject([
        { date: '2026-10-14', durationMinutes: 70, hourlyRateKurus: 6000 },
    ]);
});

test('asks for the rate before the first entry', async () => {
    await openOvertime([]);

    await press(/Mesai ekle/);

    expect(screen.getByText('Bu alanı doldurun.')).toBeOnTheScreen();
});

test('offers the yearly rate as a preset', async () => {
    await openOvertime([]);

    await press(/2026 genel ücretini kullan/);

    expect(screen.getByLabelText('Saat ücreti')).toHaveDisplayValue('16,55');
});

test('shows each month with its own rate', async () => {
    await openOvertime();
    expectResult('₺150,08');

    await press('Önceki ay');

    expectResult('₺50,00');
});

test('changes the rate of the shown month only', async () => {
    const { readEntries } = await openOvertime();

    await typeText('Saat ücreti', '200');

    expect(await readEntries()).toMatchObject([{ hourlyRateKurus: 20000 }, { hourlyRateKurus: 5000 }]);
});

test('keeps the stored rate when the field is erased digit by digit', async () => {
    const { readEntries } = await openOvertime([OCTOBER_ENTRY]);
    fireEvent(screen.getByLabelText('Saat ücreti'), 'focus');

    await typeText('Saat ücreti', '1');
    await typeText('Saat ücreti', '');

    expect(await readEntries()).toMatchObject([{ hourlyRateKurus: 10005 }]);
});

test('keeps the stored rate when the field is erased after a change of month', async () => {
    const { readEntries } = await openOvertime();
    fireEvent(screen.getByLabelText('Saat ücreti'), 'focus');
    await press('Önceki ay');

    await typeText('Saat ücreti', '5');
    await typeText('Saat ücreti', '');

    expect(await readEntries()).toMatchObject([{ hourlyRateKurus: 10005 }, { hourlyRateKurus: 5000 }]);
});

test('shows no amount for a zero rate', async () => {
    await openOvertime();

    await typeText('Saat ücreti', '0');

    expectResult('—');
    expect(screen.getByText('Sıfırdan büyük bir değer yazın.')).toBeOnTheScreen();
});

test('shows the hours as leave', async () => {
    await openOvertime([OCTOBER_ENTRY]);

    await addEntry('8');

    expect(screen.getByText('1 gün')).toBeOnTheScreen();
    expect(screen.getByText(/kalan 1,5 saat/)).toBeOnTheScreen();
});

test('gives an entry that moves to another month the rate of that month', async () => {
    await openOvertime();

    await press(/Sayım/);
    await pickDateTime('Tarih', '2026-09-10');
    await press('Kaydet');

    expectResult('₺125,00');
});

test('shows the rate of an entry moved to a month that was empty when last shown', async () => {
    await openOvertime([OCTOBER_ENTRY, { ...SEPTEMBER_ENTRY, date: '2026-08-31' }]);
    await press('Önceki ay');
    await press('Sonraki ay');

    await press(/Sayım/);
    await pickDateTime('Tarih', '2026-09-10');
    await press('Kaydet');

    expectResult('₺150,08');
});

test('restores a deleted entry with Undo', async () => {
    const { readEntries } = await openOvertime([OCTOBER_ENTRY]);
    await press(/Sayım/);
    await press('Sil');
    expect(await readEntries()).toEqual([]);

    await press('Geri al');

    expect(await readEntries()).toEqual([OCTOBER_ENTRY]);
});

test('shows the stored rate of an entry restored after the rate was changed', async () => {
    await openOvertime([OCTOBER_ENTRY]);
    await press(/Sayım/);
    await press('Sil');
    await typeText('Saat ücreti', '200');

    await press('Geri al');

    expectResult('₺150,08');
});

test('stores a rate typed just before leaving', async () => {
    const { readEntries } = await openOvertime([OCTOBER_ENTRY]);

    fireEvent.changeText(screen.getByLabelText('Saat ücreti'), '200');
    await press('Geri');

    expect(await readEntries()).toMatchObject([{ hourlyRateKurus: 20000 }]);
});

test('rejects an entry above 24 hours', async () => {
    await openOvertime();

    await addEntry('24:01');

    expect(screen.getByText('En fazla 24 saat yazabilirsiniz.')).toBeOnTheScreen();
});

test('does not store a note with a national ID', async () => {
    const { readEntries } = await openOvertime([OCTOBER_ENTRY]);

    await press(/Sayım/);
    await typeText('Not (isteğe bağlı)', 'TC 12345678901');
    await press('Kaydet');

    expect(screen.getByText(/kimlik numarasına benziyor/)).toBeOnTheScreen();
    expect(await readEntries()).toEqual([OCTOBER_ENTRY]);
});

test('asks before closing an edited entry', async () => {
    await openOvertime();
    await press(/Sayım/);
    await typeText('Süre', '3');

    await press('Kapat');

    expect(screen.getByText('Değişiklikler kaydedilmedi')).toBeOnTheScreen();
});

test('keeps the typed entry when the write fails', async () => {
    const { database } = await openOvertime();
    jest.spyOn(database, 'executeBatch').mockRejectedValueOnce(new Error('disk full'));

    await addEntry('3');

    expect(screen.getByText(/kaydedilemedi/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Süre')).toHaveDisplayValue('3');
});

describe('a saved overtime calculation', () => {
    const saveMonth = async () => {
        await press('Kaydet');
        await press('Kaydet');
    };

    const reopenSavedMonth = async () => {
        await press('Geri');
        await press('Geri');
        await press(/Kayıtlı hesaplamalar/);
        await press(/Fazla mesai, Ekim 2026/);
    };

    test('does not follow later entries', async () => {
        await openOvertime();
        await saveMonth();
        await addEntry('8');

        await reopenSavedMonth();

        expectResult('₺150,08');
    });

    test('does not change the rate of the logged entries', async () => {
        const { readEntries } = await openOvertime([OCTOBER_ENTRY]);
        await saveMonth();
        await reopenSavedMonth();

        await typeText('Saat ücreti', '200');

        expect(await readEntries()).toEqual([OCTOBER_ENTRY]);
    });
});
