// Parses numbers as people type or paste them. Each parser returns null for text that it cannot read.
import { MINUTES_PER_HOUR } from '../utils/dates';
import { KURUS_PER_LIRA } from '../utils/numberFormat';

// Money has two decimals, so a separator before exactly three digits groups thousands.
const GROUPED_MONEY =
    /^(?<whole>[1-9]\d{0,2}(?<group>[., ])\d{3}(?:\2\d{3})*)(?:(?<point>[.,])(?<fraction>\d{0,2}))?$/;
const TWO_DECIMAL_NUMBER = /^(?=.*\d)(?<whole>\d*)(?:[.,](?<fraction>\d{0,2}))?$/;
const HOURS_AND_MINUTES = /^(?<hours>\d+):(?<minutes>[0-5]\d)?$/;
const INTEGER = /^(?<digits>\d+)(?:[.,]0{0,2})?$/;

const removeUnit = (text, unitPattern) => text.replace(/\s+/g, ' ').trim().replace(unitPattern, '').trim();

const toHundredths = ({ whole, fraction = '' }) =>
    Number(whole.replace(/\D/g, '')) * KURUS_PER_LIRA + Number(fraction.padEnd(2, '0'));

const parseTwoDecimalNumber = text => {
    const match = TWO_DECIMAL_NUMBER.exec(text);
    return match ? toHundredths(match.groups) / 100 : null;
};

/** Returns integer kuruş. */
export const parseMoneyInput = text => {
    const numberText = removeUnit(text, /^(₺|TL)|(₺|TL)$/gi);
    const match = GROUPED_MONEY.exec(numberText) ?? TWO_DECIMAL_NUMBER.exec(numberText);
    if (!match) {
        return null;
    }
    const { group, point, fraction } = match.groups;
    const hasAmbiguousSeparator = Boolean(fraction) && point !== undefined && point === group;
    return hasAmbiguousSeparator ? null : toHundredths(match.groups);
};

/** Returns hours. The result is always a whole number of seconds: '7,33' and '1:10' both are. */
export const parseHoursInput = text => {
    const numberText = removeUnit(text, /(saat|sa)$/i);
    const match = HOURS_AND_MINUTES.exec(numberText);
    if (!match) {
        return parseTwoDecimalNumber(numberText);
    }
    return Number(match.groups.hours) + Number(match.groups.minutes ?? 0) / MINUTES_PER_HOUR;
};

export const parsePercentInput = text => parseTwoDecimalNumber(removeUnit(text, /^%|%$/));

export const parseIntegerInput = text => {
    const match = INTEGER.exec(text.trim());
    return match ? Number(match.groups.digits) : null;
};
