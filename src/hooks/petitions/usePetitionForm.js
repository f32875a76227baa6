import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../context/SettingsContext';
import { useToday } from '../../context/TodayContext';
import { createInputs, isMissingValueError, readInputs } from '../../domain/petitions/inputs';

/**
 * Holds a petition's inputs and which view is open, 'fields' or 'preview'. Unlike useForm, it derives some inputs
 * from others and gives the valid values of an incomplete form, which the preview needs.
 */
export const usePetitionForm = (template, givenInputs) => {
    const { t } = useTranslation();
    const settings = useSettings();
    const today = useToday();
    const [savedInputs, setSavedInputs] = useState(() =>
        createInputs(template, { givenInputs, settings, today }),
    );
    const [inputs, setInputs] = useState(savedInputs);
    const { shownInputs, values, errors } = readInputs(template, inputs, today);
    const errorKeys = Object.keys(errors);
    const [view, setView] = useState(errorKeys.length > 0 ? 'fields' : 'preview');
    const [areMissingErrorsVisible, setAreMissingErrorsVisible] = useState(false);
    const [scrollRequest, setScrollRequest] = useState(null);

    // One handler serves every field, so a keystroke re-renders only the fields whose props change.
    const changeInput = useCallback((key, input) => setInputs(current => ({ ...current, [key]: input })), []);

    const showField = fieldKey => {
        setView('fields');
        setScrollRequest({ fieldKey });
    };

    const showErrors = () => {
        setAreMissingErrorsVisible(true);
        showField(errorKeys[0]);
    };

    return {
        inputs,
        values,
        errors,
        view,
        setView,
        showField,
        showErrors,
        isDirty: template.fields.some(({ key }) => {
            const isEmptyInBoth = !inputs[key] && !savedInputs[key];
            return inputs[key] !== savedInputs[key] && !isEmptyInBoth;
        }),

        /** Records that the current inputs were saved or exported, so leaving the form needs no confirmation. */
        markClean: () => setSavedInputs(inputs),

        /** Returns action() unless a field holds invalid input, which it shows instead. Fields may be empty. */
        runIfValid: action => {
            const invalidKey = errorKeys.find(key => !isMissingValueError(errors[key]));
            return invalidKey ? showField(invalidKey) : action();
        },

        /** Returns action() unless a field is invalid or a required one is empty, which it shows instead. */
        runIfComplete: action => (errorKeys.length > 0 ? showErrors() : action()),

        getFieldProps: field => {
            const error = errors[field.key];
            const isMissing = isMissingValueError(error);
            // A derived field fills itself once its source is filled, so only the source shows the error.
            const isAwaitingSource = Boolean(field.derive) && shownInputs[field.key] === null;
            const isErrorVisible = error && !isAwaitingSource && (areMissingErrorsVisible || !isMissing);
            return {
                field,
                input: shownInputs[field.key],
                isMissing,
                isOverridden: Boolean(field.derive) && inputs[field.key] !== null,
                error: isErrorVisible ? t(error.key, error) : undefined,
                scrollRequest: scrollRequest?.fieldKey === field.key ? scrollRequest : undefined,
                onChange: changeInput,
            };
        },
    };
};
