import { useMemo, useState } from 'react';
import { REQUIRED_ERROR_KEY, readFields } from '../domain/fieldRules';
import { translate } from '../locales/i18n';

/**
 * Holds a form's inputs as typed and reads them through field rules (see domain/fieldRules.js). List `rules` in
 * screen order, because a failed submit scrolls to the first one with an error.
 *
 * Invalid input shows its error at once. An empty required field shows its error after a submit.
 */
export const useForm = ({ rules, initialInputs, validate }) => {
    const [savedInputs, setSavedInputs] = useState(initialInputs);
    const [inputs, setInputs] = useState(savedInputs);
    const [failedSubmit, setFailedSubmit] = useState(null);
    const { values, errors } = readFields(rules, inputs, validate);

    // Each field keeps one change handler, so a keystroke re-renders only that field.
    const changeHandlers = useMemo(() => new Map(), []);
    const getChangeHandler = name => {
        if (!changeHandlers.has(name)) {
            changeHandlers.set(name, input => setInputs(current => ({ ...current, [name]: input })));
        }
        return changeHandlers.get(name);
    };

    const getErrorMessage = name => {
        const error = errors[name];
        const isVisible = error && (failedSubmit || error.key !== REQUIRED_ERROR_KEY);
        return isVisible ? translate(error.key, error) : undefined;
    };

    return {
        inputs,
        values,
        errors,
        isDirty: inputs !== savedInputs && JSON.stringify(inputs) !== JSON.stringify(savedInputs),

        updateInputs: changes => setInputs(current => ({ ...current, ...changes })),

        /** Makes `nextInputs` both the current inputs and the state that isDirty compares with. */
        resetInputs: nextInputs => {
            setInputs(nextInputs);
            setSavedInputs(nextInputs);
            setFailedSubmit(null);
        },

        getFieldProps: name => ({
            value: inputs[name],
            onChange: getChangeHandler(name),
            error: getErrorMessage(name),
            scrollRequest: failedSubmit?.fieldName === name ? failedSubmit : undefined,
        }),

        /** Returns onValid(values), or shows the errors and returns undefined. */
        submit: onValid => {
            if (values) {
                return onValid(values);
            }
            setFailedSubmit({ fieldName: Object.keys(errors)[0] });
            return undefined;
        },
    };
};
