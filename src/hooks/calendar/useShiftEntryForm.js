import { useMemo, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { MAX_LONG_TEXT_LENGTH, createTextRule } from '../../domain/fieldRules';
import { getTypeDefaults, listSelectableTypes } from '../../domain/shifts/shiftTypes';
import { useForm } from '../useForm';
import { useStableCallback } from '../useStableCallback';

const RULES = { note: createTextRule({ maxLength: MAX_LONG_TEXT_LENGTH }) };

/** The form of a stored `entry`, or of a new one on `date`. Its values are a whole entry. */
export const useShiftEntryForm = ({ entry, date, types }) => {
    const { createId } = useServices();
    const { profession } = useSettings();

    // patternRunId is left out: a saved entry is the user's own, and undoing its pattern run must not remove it.
    const [initialInputs] = useState(() =>
        entry
            ? {
                  id: entry.id,
                  date: entry.date,
                  typeId: entry.typeId,
                  start: entry.start,
                  end: entry.end,
                  note: entry.note ?? '',
              }
            : {
                  id: createId(),
                  date,
                  ...getTypeDefaults(listSelectableTypes(types, profession)[0]),
                  note: '',
              },
    );
    const form = useForm({ rules: RULES, initialInputs });
    const { typeId } = form.inputs;

    const selectableTypes = useMemo(
        () => [
            ...listSelectableTypes(types, profession),
            ...types.filter(type => type.isArchived && [initialInputs.typeId, typeId].includes(type.id)),
        ],
        [types, profession, initialInputs, typeId],
    );

    const selectType = useStableCallback(type => {
        if (type.id !== typeId) {
            form.updateInputs(getTypeDefaults(type));
        }
    });

    return { ...form, selectableTypes, selectType };
};
