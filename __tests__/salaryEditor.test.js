import { screen } from '@testing-library/react-native';
import { press, toggleSwitch, typeText } from './support/app';
import { addSalaryItem, chooseSalaryMonth, openSalaryTab } from './support/salary';
import { readAllTables, readRows } from './support/testDatabase';

const SEPTEMBER = {
    '2026-09': {
        net: 44250.75,
        items: [
            ['extraLesson', 1234.5, 'DYK'],
            ['deduction', 1000],
        ],
    },
};

const openNewMonth = async (records, options) => {
    const services = await openSalaryTab(records, options);
    await press('Ay ekle');
    return services;
};

const openSeptemberEditor = async () => {
    const services = await openSalaryTab(SEPTEMBER);
    await press(/^Eylül/);
    await press('Düzenle');
    return services;
};

test('shows the change after adding the next month', async () => {
    await openNewMonth({ '2026-09': { net: 40000 } });

    await typeText('Net maaş', '44.000');
    await press('Kaydet');

    expect(screen.getByRole('button', { name: /^Ekim/ })).toHaveTextContent(/\+₺4\.000 \(\+%10\)/);
});

test('saves the remaining items in order, without changing the net', async () => {
    const { database } = await openNewMonth({});
    await typeText('Net maaş', '₺44.250,75');
    await addSalaryItem('Ek ders');
    await addSalaryItem('Kesinti');
    await typeText('2. kalemin tutarı', '318,4');
    await typeText('2. kalemin açıklaması', ' Sendika ');

    await press('1. kalemi kaldır');
    await press('Kaydet');

    expect(await readAllTables(database)).toMatchObject({
        salary_months: [{ month: '2026-10', netKurus: 44_250_75 }],
        salary_items: [{ kind: 'deduction', label: 'Sendika', amountKurus: 318_40, sortIndex: 0 }],
    });
});

test('keeps every stored value when a month is saved unchanged', async () => {
    const { database } = await openSeptemberEditor();
    const expected = await readAllTables(database);

    await press('Kaydet');

    expect(screen.getByText('Eylül 2026 kaydedildi.')).toBeOnTheScreen();
    expect(await readAllTables(database)).toEqual(expected);
});

test('does not save an item without an amount', async () => {
    const { database } = await openNewMonth({});
    await typeText('Net maaş', '44000');
    await addSalaryItem('Ek ders');

    await press('Kaydet');

    expect(screen.getByText('Bu alanı doldurun.')).toBeOnTheScreen();
    expect(await readRows(database, 'salary_months')).toEqual([]);
});

test('keeps the typed net when saving fails', async () => {
    const { database } = await openNewMonth({});
    await typeText('Net maaş', '44000');
    jest.spyOn(database, 'executeBatch').mockRejectedValueOnce(new Error('database or disk is full'));

    await press('Kaydet');

    expect(screen.getByText(/kaydedilemedi/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Net maaş')).toHaveDisplayValue('44000');
});

test('suggests the raise switch for the January after a December record', async () => {
    const { database } = await openNewMonth({ '2026-12': { net: 40000 } }, { today: '2027-01-15' });

    await typeText('Net maaş', '44000');
    await press('Kaydet');

    expect(await readRows(database, 'salary_months')).toContainEqual(
        expect.objectContaining({ month: '2027-01', isRaiseMonth: 1 }),
    );
});

test('keeps a raise switch that the user set when the month changes', async () => {
    await openNewMonth({});
    await toggleSwitch('Zam ayı');

    await chooseSalaryMonth('Ağustos 2026');

    expect(screen.getByRole('switch', { name: 'Zam ayı' })).toBeChecked();
});

test("copies the previous month's items", async () => {
    const { database } = await openNewMonth(SEPTEMBER);
    await typeText('Net maaş', '45000');

    await press(/kalemlerini kopyala/);
    await press('Kaydet');

    const copies = (await readRows(database, 'salary_items')).filter(item => item.monthId !== '2026-09');
    expect(copies.sort((first, second) => first.sortIndex - second.sortIndex)).toMatchObject([
        { kind: 'extraLesson', label: 'DYK', amountKurus: 1_234_50 },
        { kind: 'deduction', label: null, amountKurus: 1_000_00 },
    ]);
});

test('names the limit instead of offering a 51st item', async () => {
    await openSalaryTab({ '2026-09': { net: 40000, items: Array(50).fill(['other', 1]) } });
    await press(/^Eylül/);

    await press('Düzenle');

    expect(screen.getByText('Bir aya en fazla 50 kalem ekleyebilirsiniz.')).toBeOnTheScreen();
    expect(screen.queryByText('Kalem ekle')).toBeNull();
});

describe('choosing a month that exists', () => {
    test('opens it', async () => {
        await openNewMonth(SEPTEMBER);

        await chooseSalaryMonth('Eylül 2026');

        expect(screen.getByLabelText('Net maaş')).toHaveDisplayValue('44.250,75');
    });

    test('keeps typed input when the user declines to open it', async () => {
        await openNewMonth(SEPTEMBER);
        await typeText('Net maaş', '50000');

        await chooseSalaryMonth('Eylül 2026');
        await press('Düzenlemeye dön');

        expect(screen.getByLabelText('Net maaş')).toHaveDisplayValue('50000');
        expect(screen.getByRole('button', { name: 'Ay: Ekim 2026' })).toBeOnTheScreen();
    });

    test('opens it over typed input when the user agrees', async () => {
        await openNewMonth(SEPTEMBER);
        await typeText('Net maaş', '50000');

        await chooseSalaryMonth('Eylül 2026');
        await press('Kaydı aç');

        expect(screen.getByLabelText('Net maaş')).toHaveDisplayValue('44.250,75');
    });
});

test('moves a stored record to a free month', async () => {
    const { database } = await openSeptemberEditor();

    await chooseSalaryMonth('Ağustos 2026');
    await press('Kaydet');

    expect(await readRows(database, 'salary_months')).toMatchObject([{ id: '2026-09', month: '2026-08' }]);
});

test('asks before leaving after an item was removed', async () => {
    await openSeptemberEditor();
    await press('1. kalemi kaldır');

    await press('Geri');

    expect(screen.getByText('Değişiklikler kaydedilmedi')).toBeOnTheScreen();
});

test('keeps the month when its deletion is cancelled', async () => {
    const { database } = await openSeptemberEditor();

    await press('Ayı sil');
    await press('Vazgeç');

    expect(await readRows(database, 'salary_months')).toHaveLength(1);
});

test('returns to the empty list after deleting the only month from an edited form', async () => {
    await openSeptemberEditor();
    await typeText('Net maaş', '1');

    await press('Ayı sil');
    await press('Sil');

    expect(screen.getByText('İlk ayınızı ekleyin')).toBeOnTheScreen();
});
