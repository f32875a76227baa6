import { createMigratedDatabase } from '../../__tests__/support/testDatabase';
import { listPetitionDrafts, savePetitionDraft } from './petitionDraftRepository';

const DRAFT = {
    id: 'first',
    templateId: 'annualLeave',
    valuesJson: '{}',
    updatedAt: '2026-10-14T06:00:00.000Z',
};

test('lists the most recently saved draft first', async () => {
    const database = await createMigratedDatabase();
    await savePetitionDraft(database, DRAFT);
    await savePetitionDraft(database, { ...DRAFT, id: 'second', updatedAt: '2026-10-15T06:00:00.000Z' });

    expect((await listPetitionDrafts(database)).map(draft => draft.id)).toEqual(['second', 'first']);
});

test('refuses a draft with a national ID in one of its values', async () => {
    const database = await createMigratedDatabase();
    const valuesJson = JSON.stringify({ leaveAddress: 'Ayvalık\n111 111 111 10' });

    await expect(savePetitionDraft(database, { ...DRAFT, valuesJson })).rejects.toThrow('national ID');
    expect(await listPetitionDrafts(database)).toEqual([]);
});
