// A draft is a petition_drafts row. Its valuesJson holds the form's inputs: field key to string or null.
import * as v from 'valibot';
import { mapValues } from '../../utils/collections';
import { MAX_LONG_TEXT_LENGTH } from '../fieldRules';
import { timestampSchema } from '../valueSchemas';
import { canHoldInput } from './fields';
import { TEMPLATE_IDS, getTemplate } from './templates';

const isPlainObject = value => typeof value === 'object' && value !== null && !Array.isArray(value);

const isStorableInput = (field, input) =>
    input === null || (canHoldInput(field, input) && input.length <= MAX_LONG_TEXT_LENGTH);

const hasValidInputs = draft => {
    const { fields } = getTemplate(draft.templateId);
    return Object.entries(getDraftInputs(draft)).every(([key, input]) =>
        fields.some(field => field.key === key && isStorableInput(field, input)),
    );
};

/** Accepts only a row that the drafts list and the form can open. */
export const petitionDraftSchema = v.config(
    v.pipe(
        v.object({
            id: v.pipe(v.string(), v.nonEmpty()),
            templateId: v.picklist(TEMPLATE_IDS),
            // Serializing again drops the text of a repeated key, which listDraftTexts would not see.
            valuesJson: v.pipe(v.string(), v.parseJson(), v.check(isPlainObject), v.stringifyJson()),
            updatedAt: timestampSchema,
        }),
        v.check(hasValidInputs, 'valuesJson must map field keys of templateId to valid inputs or null'),
    ),
    // hasValidInputs may run only on a row whose columns are valid.
    { abortPipeEarly: true },
);

export const buildDraft = ({ id, templateId, inputs, updatedAt }) => ({
    id,
    templateId,
    valuesJson: JSON.stringify(mapValues(inputs, input => input?.trim() ?? null)),
    updatedAt,
});

export const getDraftInputs = draft => JSON.parse(draft.valuesJson);

/** Lists the user's texts in a draft, for the national ID check. */
export const listDraftTexts = draft => Object.values(getDraftInputs(draft)).filter(input => input !== null);
