import { toTurkishLowerCase } from '../../utils/turkishText';
import { buildFieldError, createTextRule } from '../fieldRules';

/** The values of a type's countsAs. */
export const SHIFT_CATEGORIES = ['duty', 'onCall', 'shift', 'schoolDuty', 'none'];

/** The category of the entries that each profession usually adds. */
export const USUAL_CATEGORIES = { teacher: 'schoolDuty', health: 'duty', police: 'shift', admin: 'duty' };

/** Gives each entry its `type`. */
export const attachShiftTypes = (entries, types) => {
    const typesById = new Map(types.map(type => [type.id, type]));
    return entries.map(entry => ({ ...entry, type: typesById.get(entry.typeId) }));
};

/** Lists the types that are not archived, beginning with those that `profession` usually enters. */
export const listSelectableTypes = (types, profession) => {
    const activeTypes = types.filter(type => !type.isArchived);
    const isUsual = type => type.countsAs === USUAL_CATEGORIES[profession];
    return [...activeTypes.filter(isUsual), ...activeTypes.filter(type => !isUsual(type))];
};

const readRequiredText = createTextRule({ isRequired: true });

/** The field rule of a type's name, which differs from the names of `otherTypes`. */
export const createTypeNameRule = otherTypes => text => {
    const name = toTurkishLowerCase(text.trim());
    const isTaken = otherTypes.some(type => toTurkishLowerCase(type.name) === name);
    return isTaken ? buildFieldError('calendar.types.nameTaken') : readRequiredText(text);
};

export const getNextSortIndex = types => Math.max(-1, ...types.map(type => type.sortIndex)) + 1;

/** Returns the entry fields that choosing `type` fills in. */
export const getTypeDefaults = type => ({ typeId: type.id, start: type.defaultStart, end: type.defaultEnd });
