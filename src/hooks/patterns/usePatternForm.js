import { useToday } from '../../context/TodayContext';
import {
    CUSTOM_PATTERN_KEY,
    PATTERN_KEYS,
    assignShiftTypes,
    buildPresetCycle,
    hasShift,
    replaceUnavailableTypes,
} from '../../domain/patterns/cycles';
import { findRangeError, getRangeEndDate } from '../../domain/patterns/patternPlan';
import { useForm } from '../useForm';

const DEFAULT_START_TIME = '08:00';

const buildCycle = ({ patternKey, customCycle, startTime, presetTypeIds }) =>
    patternKey === CUSTOM_PATTERN_KEY
        ? customCycle
        : assignShiftTypes(buildPresetCycle(patternKey, startTime), presetTypeIds);

const validateInputs = inputs => {
    const rangeError = findRangeError(inputs);
    return {
        ...(!hasShift(buildCycle(inputs)) && { customCycle: { key: 'patterns.errors.noShift' } }),
        ...(rangeError && { endDate: rangeError }),
    };
};

/**
 * The form of the pattern editor. `pattern` is the input of applyPattern. The input monthCount is the chosen
 * length shortcut, with which the end date follows the start date; it is null once the user picks an end date.
 */
export const usePatternForm = ({ types, lastCustomCycle }) => {
    const today = useToday();
    const form = useForm({
        rules: {},
        initialInputs: {
            patternKey: PATTERN_KEYS[0],
            customCycle: lastCustomCycle,
            presetTypeIds: {},
            startIndex: 0,
            startTime: DEFAULT_START_TIME,
            startDate: today,
            endDate: getRangeEndDate(today, 1),
            monthCount: 1,
        },
        validate: validateInputs,
    });
    const { inputs, updateInputs } = form;
    const { patternKey, presetTypeIds, startIndex, startDate, endDate } = inputs;

    const setRange = (nextStartDate, monthCount) =>
        updateInputs({
            startDate: nextStartDate,
            endDate: monthCount === null ? endDate : getRangeEndDate(nextStartDate, monthCount),
            monthCount,
        });

    return {
        ...form,
        pattern: {
            patternKey,
            cycle: replaceUnavailableTypes(buildCycle(inputs), types),
            startIndex,
            startDate,
            endDate,
        },
        setPatternKey: nextKey =>
            nextKey !== patternKey && updateInputs({ patternKey: nextKey, presetTypeIds: {}, startIndex: 0 }),
        setPresetType: (shiftIndex, typeId) =>
            updateInputs({ presetTypeIds: { ...presetTypeIds, [shiftIndex]: typeId } }),
        setCustomCycle: customCycle =>
            updateInputs({ customCycle, startIndex: startIndex < customCycle.length ? startIndex : 0 }),
        setStartDate: date => setRange(date, inputs.monthCount),
        setMonthCount: monthCount => setRange(startDate, monthCount),
        setEndDate: date => updateInputs({ endDate: date, monthCount: null }),
    };
};
