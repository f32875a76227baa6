// Reads and prints the value of one template field.
import { formatNumericDate } from '../../utils/dateFormat';
import { isValidDate } from '../../utils/dates';
import { formatAmount, formatHoursInput } from '../../utils/numberFormat';
import { toTurkishLowerCase, toTurkishUpperCase } from '../../utils/turkishText';
import {
    MAX_LONG_TEXT_LENGTH,
    MAX_TEXT_LENGTH,
    createDateRule,
    createHoursRule,
    createIntegerRule,
    createMoneyRule,
    createTextRule,
} from '../fieldRules';

// The limit of a count or of hours for which the template sets no `maximum`.
const DEFAULT_MAXIMUM = 999;

const createNumberRule = ({ required, format, maximum = DEFAULT_MAXIMUM }) => {
    const options = { isRequired: required, emptyValue: null };
    if (format === 'money') {
        return createMoneyRule(options);
    }
    return format === 'hours'
        ? createHoursRule({ ...options, maximum, isPositive: true })
        : createIntegerRule({ ...options, minimum: 1, maximum });
};

/** Returns { value } or { error }. The value of an empty optional field is null. */
export const readField = (field, input, today) => {
    if (field.type === 'date') {
        // The only Profile date is the start of service, which cannot be in the future.
        return createDateRule({ isRequired: field.required, today: field.profileKey && today })(input);
    }
    if (field.type === 'number') {
        return createNumberRule(field)(input ?? '');
    }
    const maxLength = field.multiline && !field.profileKey ? MAX_LONG_TEXT_LENGTH : MAX_TEXT_LENGTH;
    return createTextRule({ isRequired: field.required, maxLength })(input ?? '');
};

/** True if the field's control can hold `input`: a date for a date field, an option for a choice, or any text. */
export const canHoldInput = (field, input) => {
    if (typeof input !== 'string') {
        return false;
    }
    if (field.options) {
        return field.options.some(option => option.value === input);
    }
    return field.type !== 'date' || isValidDate(input);
};

const UPPERCASE_WORD = /^[A-ZÇĞİÖŞÜÂÎÛ]+$/;

// Mixed case and initials, as in 'M.Ali', stay as typed.
const formatGivenName = word =>
    toTurkishUpperCase(word[0]) +
    (UPPERCASE_WORD.test(word) ? toTurkishLowerCase(word.slice(1)) : word.slice(1));

/** 'şükrü iğdeli' and 'ŞÜKRÜ İĞDELİ' give 'Şükrü İĞDELİ'. */
const formatPersonName = name =>
    name
        .split(/\s+/)
        .map((word, index, words) => {
            const isSurname = index > 0 && index === words.length - 1;
            return isSurname ? toTurkishUpperCase(word) : formatGivenName(word);
        })
        .join(' ');

export const splitLines = text =>
    text
        .split('\n')
        .map(line => line.trim())
        .filter(Boolean);

const FORMATTERS = {
    name: formatPersonName,
    addressee: toTurkishUpperCase,
    money: formatAmount,
    hours: formatHoursInput,
};

/** Returns a field's value as the petition prints it. */
export const formatFieldValue = (field, value) => {
    if (field.type === 'date') {
        return formatNumericDate(value);
    }
    if (field.options) {
        const { text, label } = field.options.find(option => option.value === value);
        return text ?? label;
    }
    const formatValue = FORMATTERS[field.format] ?? String;
    return splitLines(formatValue(value)).join('\n');
};
