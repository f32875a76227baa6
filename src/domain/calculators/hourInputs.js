import { buildRecord } from '../../utils/collections';
import { formatHoursInput } from '../../utils/numberFormat';

/** Returns the form input of each of `fields`: its value in `hours` as text, or empty text. */
export const buildHourInputs = (fields, hours = {}) =>
    buildRecord(fields, field => (hours[field] ? formatHoursInput(hours[field]) : ''));
