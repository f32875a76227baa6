import { screen } from '@testing-library/react-native';
import { choose, openTab, press, restartApp, typeText } from './support/app';
import { fillAnnualLeave, openAnnualLeave, openPetitions } from './support/petitions';
import { buyPremium, queryPaywall } from './support/premium';
import { readRows } from './support/testDatabase';

const DRAFT = {
    id: 'draft',
    templateId: 'annualLeave',
    valuesJson: JSON.stringify({ startDate: '2026-11-02', dayCount: '5', leaveAddress: 'Ayvalık' }),
    updatedAt: '2026-10-01T09:00:00.000Z',
};

const openDrafts = async ({ isPremium = true, drafts = [DRAFT] } = {}) => {
    const services = await openPetitions({ isPremium, tables: { petition_drafts: drafts } });
    await press(/^Taslaklar/);
    return services;
};

const readDraftInputs = async database =>
    (await readRows(database, 'petition_drafts')).map(draft => JSON.parse(draft.valuesJson));

test('says how to save a draft when there is none', async () => {
    await openDrafts({ drafts: [] });

    expect(screen.getByText('Henüz taslak yok')).toBeOnTheScreen();
});

test('opens the Paywall for a free user without drafts', async () => {
    await openDrafts({ isPremium: false, drafts: [] });

    expect(queryPaywall()).toBeOnTheScreen();
});

test('saves the typed values after the purchase', async () => {
    const { database } = await openAnnualLeave();
    await fillAnnualLeave();
    await press('Taslağı kaydet');

    await buyPremium();

    expect(await readDraftInputs(database)).toMatchObject([{ dayCount: '5', leaveAddress: 'Ayvalık' }]);
});

test('updates the same draft on a second save', async () => {
    const { database } = await openAnnualLeave({ isPremium: true });
    await press('Taslağı kaydet');
    await typeText('İzin süresi', '7');

    await press('Taslağı kaydet');

    expect(await readDraftInputs(database)).toMatchObject([{ dayCount: '7' }]);
});

test('reopens an incomplete draft after a restart', async () => {
    const services = await openAnnualLeave({ isPremium: true });
    await typeText('İzin süresi', '7');
    await press('Taslağı kaydet');
    await restartApp(services);
    await openTab('Dilekçe');
    await press(/^Taslaklar/);

    await press(/^Yıllık izin,/);

    expect(screen.getByLabelText('İzin süresi')).toHaveDisplayValue('7');
});

test('opens a complete draft at its preview, dated today', async () => {
    await openDrafts();

    await press(/^Yıllık izin,/);

    expect(screen.getByTestId('petition-paper')).toHaveTextContent(/^14\.10\.2026/);
});

test('leaves an unchanged draft without a question', async () => {
    await openDrafts();
    await press(/^Yıllık izin,/);

    await press('Geri');

    expect(screen.getByRole('button', { name: 'Taslağı sil: Yıllık izin' })).toBeOnTheScreen();
});

test('updates a reopened draft in place', async () => {
    const { database } = await openDrafts();
    await press(/^Yıllık izin,/);
    await choose('Bilgiler');
    await typeText('İzin süresi', '9');

    await press('Taslağı kaydet');

    expect(await readDraftInputs(database)).toMatchObject([{ dayCount: '9' }]);
});

test.each(['Kopyala', 'Paylaş'])(
    'keeps guarding the edits of a reopened draft after %s',
    async buttonName => {
        await openDrafts();
        await press(/^Yıllık izin,/);
        await choose('Bilgiler');
        await typeText('İzin süresi', '9');
        await press(buttonName);

        await press('Geri');

        expect(screen.getByText('Değişiklikler kaydedilmedi')).toBeOnTheScreen();
    },
);

test('keeps guarding the edits made since the first save after Kopyala', async () => {
    await openAnnualLeave({ isPremium: true });
    await press('Taslağı kaydet');
    await typeText('İzin süresi', '9');
    await press('Kopyala');

    await press('Geri');

    expect(screen.getByText('Değişiklikler kaydedilmedi')).toBeOnTheScreen();
});

test('keeps guarding the typed values when the save fails', async () => {
    const { database } = await openAnnualLeave({ isPremium: true });
    await typeText('İzin süresi', '7');
    jest.spyOn(database, 'executeBatch').mockRejectedValueOnce(new Error('disk full'));

    await press('Taslağı kaydet');
    expect(screen.getByText(/^Değişiklik kaydedilemedi/)).toBeOnTheScreen();
    await press('Geri');

    expect(screen.getByText('Değişiklikler kaydedilmedi')).toBeOnTheScreen();
});

test('deletes a draft', async () => {
    const { database } = await openDrafts();

    await press('Taslağı sil: Yıllık izin');

    expect(await readRows(database, 'petition_drafts')).toEqual([]);
});

test('restores a deleted draft with Undo', async () => {
    const { database } = await openDrafts();
    await press('Taslağı sil: Yıllık izin');

    await press('Geri al');

    expect(await readRows(database, 'petition_drafts')).toEqual([DRAFT]);
});

test('lists a stored draft without premium, and opens the Paywall for it', async () => {
    await openDrafts({ isPremium: false });

    await press(/^Yıllık izin,/);

    expect(queryPaywall()).toBeOnTheScreen();
});
