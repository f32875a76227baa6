// A field rule maps a field's input to { value } or to { error }. An error is { key, ...parameters }, where
// `key` names its message in the locale files.
import { MINUTES_PER_HOUR } from '../utils/dates';
import { formatNumber } from '../utils/numberFormat';
import { containsNationalId } from './nationalId';
import { parseHoursInput, parseIntegerInput, parseMoneyInput, parsePercentInput } from './numberInput';

export const MAX_MONEY_KURUS = 100_000_000_00;
export const MAX_TEXT_LENGTH = 200;
export const MAX_LONG_TEXT_LENGTH = 2000;
export const REQUIRED_ERROR_KEY = 'errors.required';

export const buildFieldError = (key, parameters) => ({ error: { key, ...parameters } });

const createNumberRule =
    ({ parseText, invalidKey, checkRange, isRequired = false, isPositive = false, emptyValue = 0 }) =>
    text => {
        if (text.trim() === '') {
            return isRequired ? buildFieldError(REQUIRED_ERROR_KEY) : { value: emptyValue };
        }
        const value = parseText(text);
        if (value === null) {
            return buildFieldError(invalidKey);
        }
        if (isPositive && value === 0) {
            return buildFieldError('errors.mustBePositive');
        }
        return checkRange(value) ?? { value };
    };

// The number rules accept { isRequired, isPositive, emptyValue }. An empty optional field is 0 by default.

/** The value is integer kuruş. */
export const createMoneyRule = options =>
    createNumberRule({
        parseText: parseMoneyInput,
        invalidKey: 'errors.invalidMoney',
        checkRange: kurus => (kurus > MAX_MONEY_KURUS ? buildFieldError('errors.moneyTooLarge') : null),
        ...options,
    });

/** The value is hours, at most `maximum`. */
export const createHoursRule = ({ maximum, ...options }) =>
    createNumberRule({
        parseText: parseHoursInput,
        invalidKey: 'errors.invalidHours',
        checkRange: hours => (hours > maximum ? buildFieldError('errors.tooManyHours', { maximum }) : null),
        ...options,
    });

/** Reads hours like createHoursRule; the value is whole minutes. */
export const createDurationRule = options => {
    const readHours = createHoursRule(options);
    return text => {
        const result = readHours(text);
        if (result.error) {
            return result;
        }
        const minutes = Math.round(result.value * MINUTES_PER_HOUR * 60) / 60;
        return Number.isInteger(minutes) ? { value: minutes } : buildFieldError('errors.fractionalMinutes');
    };
};

export const createPercentRule = options =>
    createNumberRule({
        parseText: parsePercentInput,
        invalidKey: 'errors.invalidPercent',
        checkRange: percent => (percent > 100 ? buildFieldError('errors.percentOutOfRange') : null),
        ...options,
    });

export const createIntegerRule = ({ minimum = 0, maximum, ...options }) =>
    createNumberRule({
        parseText: parseIntegerInput,
        invalidKey: 'errors.invalidInteger',
        checkRange: value =>
            value < minimum || value > maximum
                ? buildFieldError('errors.integerOutOfRange', { minimum, maximum })
                : null,
        ...options,
    });

/** The value is the trimmed text, or null when it is empty. */
export const createTextRule =
    ({ isRequired = false, maxLength = MAX_TEXT_LENGTH } = {}) =>
    text => {
        const value = text.trim();
        if (value === '') {
            return isRequired ? buildFieldError(REQUIRED_ERROR_KEY) : { value: null };
        }
        if (value.length > maxLength) {
            return buildFieldError('errors.textTooLong', { maximum: formatNumber(maxLength) });
        }
        return containsNationalId(value) ? buildFieldError('errors.nationalId') : { value };
    };

/** The input is a date string or null. With `today`, a later date is rejected. */
export const createDateRule =
    ({ isRequired = false, today } = {}) =>
    date => {
        if (date === null) {
            return isRequired ? buildFieldError(REQUIRED_ERROR_KEY) : { value: null };
        }
        return today && date > today ? buildFieldError('errors.futureDate') : { value: date };
    };

/**
 * Applies `rules` to `inputs`, both keyed by field name. An input without a rule, such as a switch, is its own
 * value. Once every field is valid, `validate(values)` may return errors that span fields, keyed by field name.
 * Returns { values, errors }; `values` is null when there is any error.
 */
export const readFields = (rules, inputs, validate) => {
    const values = { ...inputs };
    const errors = {};
    for (const [name, readField] of Object.entries(rules)) {
        const { value, error } = readField(inputs[name]);
        values[name] = value;
        if (error) {
            errors[name] = error;
        }
    }
    if (validate && Object.keys(errors).length === 0) {
        Object.assign(errors, validate(values));
    }
    return { values: Object.keys(errors).length === 0 ? values : null, errors };
};
