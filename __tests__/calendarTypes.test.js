import { screen } from '@testing-library/react-native';
import { choose, pickDateTime, press, restartApp, openTab, typeText } from './support/app';
import { getDay, openCalendar, pressDay } from './support/calendar';
import { buildShiftRow } from './support/shifts';
import { readRows } from './support/testDatabase';

const ENTRIES = [buildShiftRow('duty24', '2026-10-05')];

const openTypes = async options => {
    const services = await openCalendar(options);
    await press('Nöbet ve vardiya türleri');
    return services;
};

const reopenCalendar = async services => {
    await restartApp(services);
    await openTab('Takvim');
};

const archiveDutyType = async () => {
    await press(/^Nöbet 24/);
    await press('Arşivle');
};

test("counts a teacher's new type as school duty by default", async () => {
    const { database } = await openTypes({ settings: { profession: 'teacher' } });
    await press('Tür ekle');
    await typeText('Türün adı', 'Bahçe nöbeti');

    await press('Kaydet');

    expect(await readRows(database, 'shift_types')).toContainEqual(
        expect.objectContaining({ name: 'Bahçe nöbeti', countsAs: 'schoolDuty' }),
    );
});

test('adds a type with its colour, category and times', async () => {
    const { database } = await openTypes();
    await press('Tür ekle');
    await typeText('Türün adı', 'Akşam');
    await choose('Mor');
    await press(/^Ücret hesabında: /);
    await choose(/^Vardiya sayılır/);
    await pickDateTime('Başlangıç', '16:00');
    await pickDateTime('Bitiş', '00:00');

    await press('Kaydet');

    expect(await readRows(database, 'shift_types')).toContainEqual({
        id: expect.any(String),
        name: 'Akşam',
        color: '#821890',
        countsAs: 'shift',
        defaultStart: '16:00',
        defaultEnd: '00:00',
        isArchived: 0,
        sortIndex: 7,
    });
});

test('rejects the name of another type in any casing', async () => {
    await openTypes();
    await press('Tür ekle');

    await typeText('Türün adı', 'icap ');

    expect(screen.getByText(/Bu adla bir tür zaten var/)).toBeOnTheScreen();
});

test('shows a renamed type on its entries after a restart', async () => {
    const services = await openTypes({ entries: ENTRIES });
    await press(/^Nöbet 24/);
    await typeText('Türün adı', 'Tam gün');
    await press('Kaydet');

    await reopenCalendar(services);

    expect(getDay('5 Ekim')).toHaveAccessibleName(/Tam gün: 24 saat/);
});

test('keeps paying the entries of an archived type', async () => {
    const services = await openTypes({ entries: ENTRIES });
    await archiveDutyType();

    await reopenCalendar(services);

    expect(screen.getByText('₺3.781,23')).toBeOnTheScreen();
});

test('does not offer an archived type for a new entry', async () => {
    const services = await openTypes();
    await archiveDutyType();
    await reopenCalendar(services);

    await pressDay('12 Ekim');

    expect(screen.queryByRole('radio', { name: 'Nöbet 24' })).toBeNull();
});

test('keeps an archived type selected on its own entry', async () => {
    const services = await openTypes({ entries: ENTRIES });
    await archiveDutyType();
    await reopenCalendar(services);
    await pressDay('5 Ekim');

    await press(/^Nöbet 24/);

    expect(screen.getByRole('radio', { name: 'Nöbet 24' })).toBeChecked();
});

test('restores an archived type', async () => {
    await openTypes();
    await archiveDutyType();
    await press(/^Nöbet 24/);

    await press('Arşivden çıkar');

    expect(screen.queryByText('Arşiv')).toBeNull();
});

test('does not archive the last active type', async () => {
    const services = await openCalendar();
    await services.database.execute("UPDATE shift_types SET isArchived = 1 WHERE name <> 'Gece'");
    await reopenCalendar(services);
    await press('Nöbet ve vardiya türleri');

    await press(/^Gece/);

    expect(screen.getByRole('button', { name: 'Arşivle' })).toBeDisabled();
});
