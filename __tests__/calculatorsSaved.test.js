import { fireEvent, screen } from '@testing-library/react-native';
import { buildInsertCommand } from '../src/database/commands';
import { isValidSavedCalculation } from '../src/domain/savedCalculations';
import { advanceTime, choose, openApp, press, typeText, waitForIdle } from './support/app';
import { buildSavedRaise, buildSavedRaises, getResultBar, openCalculator } from './support/calculators';
import { readRows } from './support/testDatabase';

const readSavedRows = ({ database }) => readRows(database, 'saved_calculations');

const seedRows = rowCount => ({ tables: { saved_calculations: buildSavedRaises(rowCount) } });

const openFilledCalculator = async options => {
    const services = await openCalculator('Ek ders ve DYK', options);
    await typeText('Ek ders', '10');
    return services;
};

const openList = async options => {
    const services = await openApp(options);
    await press(/Kayıtlı hesaplamalar/);
    return services;
};

const saveCalculation = async () => {
    await press('Kaydet');
    await press('Kaydet');
};

const deleteWithScreenReader = async title => {
    fireEvent(screen.getByRole('button', { name: new RegExp(title) }), 'accessibilityAction', {
        nativeEvent: { actionName: 'delete' },
    });
    await waitForIdle();
};

const queryPaywall = () => screen.queryByRole('button', { name: 'Satın alımları geri yükle' });

describe('saving', () => {
    test('stores the typed title with the result', async () => {
        const services = await openFilledCalculator();

        await press('Kaydet');
        await typeText('Başlık', ' Ekim dersleri ');
        await press('Kaydet');

        expect(await readSavedRows(services)).toMatchObject([
            { type: 'extraLesson', title: 'Ekim dersleri', resultJson: '{"amountKurus":185812}' },
        ]);
    });

    test.each([
        ['Ek ders ve DYK', { 'Ek ders': '1:10' }],
        ['Nöbet ve icap', { Nöbet: '48' }],
        ['Harcırah', { 'Tam gün': '3' }],
        ['Zam', { 'Şu anki net': '60.000', 'Zam oranı': '5' }],
        ['Fazla mesai', {}],
    ])('writes a row of %s in the format that an import accepts', async (toolName, texts) => {
        const entry = { id: 'entry', date: '2026-10-05', durationMinutes: 90, hourlyRateKurus: 1655 };
        const services = await openCalculator(toolName, { tables: { overtime_entries: [entry] } });
        for (const [label, text] of Object.entries(texts)) {
            await typeText(label, text);
        }

        await saveCalculation();

        expect((await readSavedRows(services)).map(isValidSavedCalculation)).toEqual([true]);
    });

    test('asks for values instead of saving an empty calculator', async () => {
        await openCalculator('Ek ders ve DYK');

        await press('Kaydet');

        expect(screen.getByText('Kaydetmeden önce hesaplanacak değerleri girin.')).toBeOnTheScreen();
    });

    test('does not offer to save invalid input', async () => {
        await openFilledCalculator();
        await typeText('DYK', 'abc');

        await press('Kaydet');

        expect(screen.queryByLabelText('Başlık')).toBeNull();
    });

    test('does not store a title with a national ID', async () => {
        const services = await openFilledCalculator();

        await press('Kaydet');
        await typeText('Başlık', '123 456 789 01');
        await press('Kaydet');

        expect(screen.getByText(/kimlik numarasına benziyor/)).toBeOnTheScreen();
        expect(await readSavedRows(services)).toEqual([]);
    });

    test('stores one row for a double tap', async () => {
        const services = await openFilledCalculator();
        await press('Kaydet');
        const saveButton = screen.getAllByRole('button', { name: 'Kaydet' }).at(-1);

        fireEvent.press(saveButton);
        fireEvent.press(saveButton);
        await waitForIdle();

        expect(await readSavedRows(services)).toHaveLength(1);
    });

    test('keeps the title when the write fails', async () => {
        const { database } = await openFilledCalculator();
        await press('Kaydet');
        await typeText('Başlık', 'Ekim dersleri');
        jest.spyOn(database, 'executeBatch').mockRejectedValueOnce(new Error('disk full'));

        await press('Kaydet');

        expect(screen.getByText(/kaydedilemedi/)).toBeOnTheScreen();
        expect(screen.getByLabelText('Başlık')).toHaveDisplayValue('Ekim dersleri');
    });
});

describe('the free limit', () => {
    test('opens the Paywall for a sixth calculation and saves nothing', async () => {
        const services = await openFilledCalculator(seedRows(5));

        await press('Kaydet');

        expect(queryPaywall()).toBeOnTheScreen();
        expect(await readSavedRows(services)).toHaveLength(5);
    });

    test('stores only the fifth calculation for a double tap', async () => {
        const services = await openFilledCalculator(seedRows(4));
        await press('Kaydet');
        const saveButton = screen.getAllByRole('button', { name: 'Kaydet' }).at(-1);

        fireEvent.press(saveButton);
        await advanceTime(100);
        fireEvent.press(saveButton);
        await waitForIdle();

        expect(await readSavedRows(services)).toHaveLength(5);
    });

    test('saves the sixth calculation after a purchase', async () => {
        const services = await openFilledCalculator(seedRows(5));
        await press('Kaydet');

        await press('Ücretsiz denemeyi başlat');
        await press('Kaydet');

        expect(await readSavedRows(services)).toHaveLength(6);
    });

    test('does not count an update as a sixth calculation', async () => {
        const services = await openList(seedRows(5));
        await press(/Kayıt 1/);
        await typeText('Zam oranı', '10');

        await press('Kaydet');
        await press('Güncelle');

        const rows = await readSavedRows(services);
        expect(rows).toHaveLength(5);
        expect(rows[0].resultJson).toBe('{"amountKurus":6600000}');
    });

    test('opens the Paywall when a reopened calculation is added as a sixth', async () => {
        const services = await openList(seedRows(5));
        await press(/Kayıt 1/);

        await press('Kaydet');
        await press('Yeni kayıt olarak ekle');

        expect(queryPaywall()).toBeOnTheScreen();
        expect(await readSavedRows(services)).toHaveLength(5);
    });

    test('opens the Paywall when Undo would restore a sixth calculation', async () => {
        const services = await openList(seedRows(5));
        await deleteWithScreenReader('Kayıt 1');
        await services.database.executeBatch([buildInsertCommand('saved_calculations', buildSavedRaise(5))]);

        await press('Geri al');

        expect(queryPaywall()).toBeOnTheScreen();
        expect(await readSavedRows(services)).toHaveLength(5);
    });

    test('lets Undo restore a row kept from an expired subscription', async () => {
        const services = await openList(seedRows(7));
        await deleteWithScreenReader('Kayıt 1');

        await press('Geri al');

        expect(await readSavedRows(services)).toEqual(buildSavedRaises(7));
    });
});

describe('the list', () => {
    test('hints at saving from a calculator when it is empty', async () => {
        await openList();

        expect(screen.getByText(/Herhangi bir hesaplayıcıda/)).toBeOnTheScreen();
    });

    test('shows title, type, date and result, newest first', async () => {
        await openList(seedRows(2));

        expect(screen.getAllByRole('button', { name: /Kayıt \d/ })[0]).toHaveTextContent(
            /Kayıt 2₺63.000,00Zam · 02.10.2026/,
        );
    });

    test('reopens a calculation with its inputs and its month', async () => {
        await openFilledCalculator();
        await press(/^Hesaplanan ay: /);
        await choose('Haziran 2026');
        await saveCalculation();
        await press('Geri');
        await press('Geri');
        await press(/Kayıtlı hesaplamalar/);

        await press(/Ek ders ve DYK, Haziran 2026/);

        expect(getResultBar()).toHaveTextContent(/₺1.636,82/);
    });

    test('asks before leaving a reopened calculation with changes', async () => {
        await openList(seedRows(1));
        await press(/Kayıt 1/);
        await typeText('Zam oranı', '10');

        await press('Geri');

        expect(screen.getByText('Değişiklikler kaydedilmedi')).toBeOnTheScreen();
    });

    test('deletes a row with its button in edit mode', async () => {
        const services = await openList(seedRows(2));

        await press('Düzenle');
        await press('Sil: Kayıt 1');

        expect(await readSavedRows(services)).toMatchObject([{ title: 'Kayıt 2' }]);
    });

    test('keeps the row that moves under a double tap on a delete button', async () => {
        const services = await openList(seedRows(2));
        await press('Düzenle');

        fireEvent.press(screen.getByRole('button', { name: 'Sil: Kayıt 2' }));
        await advanceTime(200);
        await press('Sil: Kayıt 1');

        expect(await readSavedRows(services)).toMatchObject([{ title: 'Kayıt 1' }]);
    });

    test('updates the default title of a reopened calculation to its new rate', async () => {
        await openList({ tables: { saved_calculations: [{ ...buildSavedRaise(0), title: '%5 zam' }] } });
        await press(/%5 zam/);
        await typeText('Zam oranı', '10');

        await press('Kaydet');

        expect(screen.getByLabelText('Başlık')).toHaveDisplayValue('%10 zam');
    });

    test('restores the only row from the empty state with Undo', async () => {
        await openList(seedRows(1));
        await deleteWithScreenReader('Kayıt 1');

        await press('Geri al');

        expect(screen.getByText('Kayıt 1')).toBeOnTheScreen();
    });
});
