const {
    FORMS,
    NATIONAL_ID_NAME_PATTERN,
    NATIONAL_ID_PATTERN,
    SPACED_NATIONAL_ID,
    fillEveryField,
    fillFields,
    pressInOrder,
} = require('../__tests__/support/nationalIdForms');
const { expect, test } = require('./support/fixtures');

const listColumns = async app => {
    const { rows } = await app.runInPreview(({ services }) =>
        services.database.execute(
            `SELECT tables.name AS tableName, columns.name AS columnName
            FROM sqlite_master AS tables, pragma_table_info(tables.name) AS columns WHERE tables.type = 'table'`,
        ),
    );
    return rows;
};

const readDatabaseText = async app => {
    const tableNames = new Set((await listColumns(app)).map(column => column.tableName));
    return JSON.stringify(await Promise.all([...tableNames].map(name => app.readRows(name))));
};

for (const { name, seedOptions, open, validInputs, submitLabel, finishSave } of FORMS) {
    test(`saves ${name} only once no field holds a national ID`, async ({ app, page }) => {
        const labels = Object.keys(validInputs);
        await app.open(seedOptions);
        await open(app);
        const initialText = await readDatabaseText(app);

        await fillEveryField(app, labels, SPACED_NATIONAL_ID);
        await expect(page.getByRole('alert')).toHaveCount(labels.length);
        await app.press(submitLabel);
        expect(await readDatabaseText(app)).toBe(initialText);

        await fillFields(app, validInputs);
        await app.press(submitLabel);
        await finishSave?.(app);
        await expect.poll(() => readDatabaseText(app)).not.toBe(initialText);
        expect(await readDatabaseText(app)).not.toMatch(NATIONAL_ID_PATTERN);
    });
}

test('stores no national ID from the Profile prompt', async ({ app, page }) => {
    await app.openFreshInstall();
    await app.choose(/Sağlık personeli/);
    await app.press(/Katsayı bağımsızdır/, 'checkbox');
    await app.press('Devam');

    await fillEveryField(app, ['Adı Soyadı', 'Unvanı', 'Kurumu'], SPACED_NATIONAL_ID);
    await expect(page.getByRole('alert')).toHaveCount(3);
    await pressInOrder(app, ['Kaydet ve başla', 'Atla']);

    await expect(app.getButton('Ayarlar')).toBeVisible();
    expect(await readDatabaseText(app)).not.toMatch(NATIONAL_ID_PATTERN);
});

test('has no table or column for a national ID', async ({ app }) => {
    await app.open();

    const names = (await listColumns(app)).map(({ tableName, columnName }) => `${tableName}.${columnName}`);

    expect(names).toContain('settings.registryNo');
    expect(names.filter(name => NATIONAL_ID_NAME_PATTERN.test(name))).toEqual([]);
});
