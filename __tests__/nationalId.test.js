import { fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { listTableNames } from '../src/database/schema';
import { TEMPLATES } from '../src/domain/petitions/templates';
import * as app from './support/app';
import {
    FORMS,
    NATIONAL_ID,
    NATIONAL_ID_NAME_PATTERN,
    NATIONAL_ID_PATTERN,
    fillEveryField,
    fillFields,
    pressInOrder,
} from './support/nationalIdForms';
import { createMigratedDatabase, readAllTables, readRows } from './support/testDatabase';
import { createTestServices } from './support/testServices';

const readDatabaseText = async database => JSON.stringify(await readAllTables(database));

const listSchemaNames = async database => {
    const tableNames = await listTableNames(database);
    const results = await Promise.all(tableNames.map(name => database.execute(`PRAGMA table_info(${name})`)));
    return [...tableNames, ...results.flatMap(({ rows }) => rows.map(column => column.name))];
};

/** Presses a button of the open sheet, or of the screen without one. Both may have a button named `name`. */
const pressSubmit = async name => {
    const container = screen.UNSAFE_queryAllByType(Modal).at(-1) ?? screen.root;
    fireEvent.press(within(container).getByRole('button', { name }));
    await app.waitForIdle();
};

test.each(FORMS)('saves $name only once no field holds a national ID', async form => {
    const { seedOptions, open, validInputs, submitLabel, finishSave } = form;
    const labels = Object.keys(validInputs);
    const { database } = await app.openApp(seedOptions);
    await open(app);
    const initialText = await readDatabaseText(database);

    await fillEveryField(app, labels, NATIONAL_ID);
    expect(screen.getAllByRole('alert')).toHaveLength(labels.length);
    await pressSubmit(submitLabel);
    expect(await readDatabaseText(database)).toBe(initialText);

    await fillFields(app, validInputs);
    await pressSubmit(submitLabel);
    await finishSave?.(app);
    const savedText = await readDatabaseText(database);
    expect(savedText).not.toBe(initialText);
    expect(savedText).not.toMatch(NATIONAL_ID_PATTERN);
});

test.each(['Kaydet ve başla', 'Atla'])(
    'stores no national ID from the Profile prompt on %s',
    async buttonName => {
        const { database } = await app.launchApp(await createTestServices());
        await app.choose(/Sağlık personeli/);
        await app.press(/Katsayı bağımsızdır/, 'checkbox');
        await app.press('Devam');

        await fillEveryField(app, ['Adı Soyadı', 'Unvanı', 'Kurumu'], NATIONAL_ID);
        expect(screen.getAllByRole('alert')).toHaveLength(3);
        await app.press(buttonName);

        expect(await readDatabaseText(database)).not.toMatch(NATIONAL_ID_PATTERN);
    },
);

test('leaves a national ID in a hidden field out of a saved calculation', async () => {
    const { database } = await app.openApp({ settings: { serviceStartDate: '2019-04-15' } });
    await app.press(/^Yıllık izin/);
    await app.choose('Hizmet yılı');
    await app.typeText('Tamamlanan hizmet yılı', NATIONAL_ID);
    await app.choose('Başlama tarihi');

    await pressInOrder(app, ['Kaydet', 'Kaydet']);

    expect(await readRows(database, 'saved_calculations')).toHaveLength(1);
    expect(await readDatabaseText(database)).not.toMatch(NATIONAL_ID_PATTERN);
});

test('leaves a national ID out of the values that a petition saves to the Profile', async () => {
    const { database } = await app.openApp();
    await app.openTab('Dilekçe');
    await app.press(/^Yıllık izin,/);
    await fillFields(app, { Birimi: 'Dahiliye', 'Sicil No': NATIONAL_ID });

    await app.press('Profilime kaydet');

    expect(await readRows(database, 'settings')).toMatchObject([{ unit: 'Dahiliye', registryNo: null }]);
});

test('has no table or column for a national ID', async () => {
    const names = await listSchemaNames(await createMigratedDatabase());

    expect(names).toContain('registryNo');
    expect(names.filter(name => NATIONAL_ID_NAME_PATTERN.test(name))).toEqual([]);
});

test('has no petition field for a national ID', () => {
    const names = TEMPLATES.flatMap(template => template.fields).flatMap(({ key, label }) => [key, label]);

    expect(names.filter(name => NATIONAL_ID_NAME_PATTERN.test(name))).toEqual([]);
});
