// A petition's inputs are a flat object of field key to string or null. Null means that the user has entered
// nothing, so a field with a `derive` rule follows its source.
import { addDays, getYear } from '../../utils/dates';
import { REQUIRED_ERROR_KEY, buildFieldError } from '../fieldRules';
import { calculateLeaveReturnDate } from '../leave/leaveDays';
import { formatAddressee } from './addressee';
import { canHoldInput, readField } from './fields';

// Each rule returns the input of a derived field, or null while a value that it needs is missing.
const DERIVE_RULES = {
    today: ({ today }) => today,
    addressee: ({ sourceValue }) => sourceValue && formatAddressee(sourceValue),
    year: ({ sourceValue }) => sourceValue && String(getYear(sourceValue)),
    offsetDate: ({ sourceValue, dayCount }) => sourceValue && addDays(sourceValue, dayCount),
    annualLeaveReturnDate: ({ values: { startDate, dayCount } }) =>
        startDate && dayCount && calculateLeaveReturnDate({ startDate, dayCount, isAnnual: true }),
};

const deriveInput = ({ derive }, values, today) =>
    DERIVE_RULES[derive.rule]({ ...derive, sourceValue: values[derive.source], values, today });

const findDateOrderError = (template, field, values) => {
    const earliestDate = values[field.notBefore];
    if (!earliestDate || !values[field.key] || values[field.key] >= earliestDate) {
        return undefined;
    }
    const { label } = template.fields.find(({ key }) => key === field.notBefore);
    return buildFieldError('petitions.errors.dateTooEarly', { label }).error;
};

/**
 * Returns three objects keyed by field: `shownInputs`, which include the derived ones; `values`, which are null
 * where a field is empty or unreadable; and `errors`, in form order. A field derives only from earlier fields.
 */
export const readInputs = (template, inputs, today) => {
    const shownInputs = {};
    const values = {};
    const fieldErrors = {};
    for (const field of template.fields) {
        const input = inputs[field.key] ?? (field.derive ? deriveInput(field, values, today) : null);
        const { value = null, error } = readField(field, input, today);
        shownInputs[field.key] = input;
        values[field.key] = value;
        fieldErrors[field.key] = error;
    }
    const errorEntries = template.fields
        .map(field => [field.key, fieldErrors[field.key] ?? findDateOrderError(template, field, values)])
        .filter(([, error]) => error);
    return { shownInputs, values, errors: Object.fromEntries(errorEntries) };
};

export const isMissingValueError = error => error?.key === REQUIRED_ERROR_KEY;

/**
 * Returns the inputs that a form opens with: `givenInputs`, then the Profile, then the template's defaults.
 * A given input that equals the derived one is dropped, so that the field keeps following its source.
 */
export const createInputs = (template, { givenInputs = {}, settings, today }) => {
    const inputs = Object.fromEntries(
        template.fields.map(field => {
            const candidates = [givenInputs[field.key], settings[field.profileKey], field.defaultValue];
            return [field.key, candidates.find(input => canHoldInput(field, input)) ?? null];
        }),
    );
    const { values } = readInputs(template, inputs, today);
    for (const field of template.fields) {
        if (field.derive && inputs[field.key] === deriveInput(field, values, today)) {
            inputs[field.key] = null;
        }
    }
    return inputs;
};

/** Returns the valid values that differ from the Profile, keyed by Settings column. */
export const getChangedProfileValues = (template, values, settings) =>
    Object.fromEntries(
        template.fields
            .filter(
                ({ key, profileKey }) => profileKey && values[key] && values[key] !== settings[profileKey],
            )
            .map(({ key, profileKey }) => [profileKey, values[key]]),
    );
