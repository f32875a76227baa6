import { ShiftTypeDot } from '../../../components/shifts/ShiftTypeDot';
import { translate } from '../../../locales/i18n';

export const findShiftType = (types, shift) => types.find(type => type.id === shift.typeId);

/** Returns the name of the type of a cycle's day, or the name of a rest day. */
export const formatDayName = (types, day) =>
    day ? findShiftType(types, day).name : translate('patterns.restDay');

/** Returns the OptionSheet options for the types that are not archived. */
export const buildTypeOptions = types =>
    types
        .filter(type => !type.isArchived)
        .map(type => ({ value: type.id, label: type.name, leading: <ShiftTypeDot color={type.color} /> }));
