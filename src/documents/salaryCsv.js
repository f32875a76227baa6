import Big from 'big.js';
import Papa from 'papaparse';
import { getSignedKurus } from '../domain/salary/salaryItems';
import { translate } from '../locales/i18n';
import { formatMonthName } from '../utils/dateFormat';
import { getYear } from '../utils/dates';
import { KURUS_PER_LIRA } from '../utils/numberFormat';
import { toTurkishUpperCase } from '../utils/turkishText';

const COLUMNS = ['year', 'month', 'net', 'isRaiseMonth', 'kind', 'label', 'amount'];
const LINE_BREAK = '\r\n';

const AMOUNT_PATTERN = /^-?\d+,\d{2}$/;
// The i flag pairs neither İ with i nor I with ı, so the uppercase names are listed too.
const MONTH_NAMES = Object.values(translate('dates.months', { returnObjects: true })).flatMap(name => [
    name,
    toTurkishUpperCase(name),
]);

// What a spreadsheet would run as a formula, and what it would convert to a number or a date, such as 'Ekim 2026'.
const FORMULA_SOURCE = '[=+\\-@\\t\\r]';
const NUMBER_OR_DATE_SOURCE = `(?=.*\\d)(?:[\\d\\s.,:/%₺e-]|${MONTH_NAMES.join('|')})+$`;
// escapeFormulae tests the strings of every column, so its pattern exempts amounts, which must stay numbers.
const ESCAPED_CELL_PATTERN = new RegExp(
    `^(?!${AMOUNT_PATTERN.source})(?:${FORMULA_SOURCE}|${NUMBER_OR_DATE_SOURCE})`,
    'i',
);

const escapeAmountLikeLabel = label => (AMOUNT_PATTERN.test(label) ? `'${label}` : label);

const formatAmountCell = kurus => Big(kurus).div(KURUS_PER_LIRA).toFixed(2).replace('.', ',');

// The net and the items have separate columns, so the sum of either column counts nothing twice.
const buildMonthRows = ({ month, netKurus, isRaiseMonth, items }) => {
    const period = { year: getYear(month), month: formatMonthName(month) };
    const monthRow = {
        ...period,
        net: formatAmountCell(netKurus),
        isRaiseMonth: translate(isRaiseMonth ? 'salary.csv.yes' : 'salary.csv.no'),
    };
    const itemRows = items.map(({ kind, label, amountKurus }) => ({
        ...period,
        kind: translate(`salary.kinds.${kind}`),
        label: escapeAmountLikeLabel(label ?? ''),
        amount: formatAmountCell(getSignedKurus(kind, amountKurus)),
    }));
    return [monthRow, ...itemRows];
};

/** Returns CSV text for a spreadsheet with Turkish settings. Each of `salaryMonths` has its `items`. */
export const buildSalaryCsv = salaryMonths => {
    const table = {
        fields: COLUMNS.map(column => translate(`salary.csv.columns.${column}`)),
        data: salaryMonths.flatMap(buildMonthRows).map(row => COLUMNS.map(column => row[column])),
    };
    const text = Papa.unparse(table, {
        delimiter: ';',
        newline: LINE_BREAK,
        escapeFormulae: ESCAPED_CELL_PATTERN,
    });
    return `${Papa.BYTE_ORDER_MARK}${text}${LINE_BREAK}`;
};
