import { assertNoNationalId } from '../domain/nationalId';
import { listDraftTexts } from '../domain/petitions/drafts';
import { buildDeleteCommand, buildUpsertCommand } from './commands';

const TABLE = 'petition_drafts';

export const listPetitionDrafts = async database =>
    (await database.execute(`SELECT * FROM ${TABLE} ORDER BY updatedAt DESC`)).rows;

export const countPetitionDrafts = async database =>
    (await database.execute(`SELECT COUNT(*) AS draftCount FROM ${TABLE}`)).rows[0].draftCount;

export const savePetitionDraft = async (database, draft) => {
    assertNoNationalId(listDraftTexts(draft));
    await database.executeBatch([buildUpsertCommand(TABLE, draft)]);
};

export const deletePetitionDraft = async (database, draftId) => {
    await database.executeBatch([buildDeleteCommand(TABLE, draftId)]);
};
