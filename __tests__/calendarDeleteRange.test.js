import { screen } from '@testing-library/react-native';
import { pickDateTime, press } from './support/app';
import { failNextWrite, openCalendar, readEntries } from './support/calendar';
import { buildShiftRow } from './support/shifts';

const ENTRIES = ['2026-09-30', '2026-10-01', '2026-10-15', '2026-10-31', '2026-11-01'].map(date =>
    buildShiftRow('duty24', date, { note: 'Acil servis' }),
);

const openDeleteSheet = async () => {
    const services = await openCalendar({ entries: ENTRIES });
    await press('Kayıtları toplu sil');
    return services;
};

const readDates = async services => (await readEntries(services)).map(entry => entry.date);

test('deletes the entries of the shown month by default', async () => {
    const services = await openDeleteSheet();

    await press('3 kaydı sil');

    expect(await readDates(services)).toEqual(['2026-09-30', '2026-11-01']);
});

test('deletes the entries of a chosen range, both ends included', async () => {
    const services = await openDeleteSheet();
    await pickDateTime('Başlangıç tarihi', '2026-10-15');
    await pickDateTime('Bitiş tarihi', '2026-11-01');

    await press('3 kaydı sil');

    expect(await readDates(services)).toEqual(['2026-09-30', '2026-10-01']);
});

test('restores the entries with their notes on Undo', async () => {
    const services = await openDeleteSheet();
    await press('3 kaydı sil');

    await press('Geri al');

    expect(await readEntries(services)).toEqual(ENTRIES);
});

test('deletes nothing while the range ends before it starts', async () => {
    await openDeleteSheet();

    await pickDateTime('Bitiş tarihi', '2026-09-30');

    expect(screen.getByRole('button', { name: 'Silinecek kayıt yok' })).toBeDisabled();
});

test('keeps the sheet open after a failed write', async () => {
    failNextWrite(await openDeleteSheet());

    await press('3 kaydı sil');

    expect(screen.getByRole('button', { name: '3 kaydı sil' })).toBeOnTheScreen();
});
