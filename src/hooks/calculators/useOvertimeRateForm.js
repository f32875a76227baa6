import { useRef, useState } from 'react';
import { OVERTIME_RULES } from '../../domain/calculators/overtimeForm';
import { formatMoneyInput } from '../../utils/numberFormat';
import { useForm } from '../useForm';
import { useUpdateOvertimeRate } from './useOvertime';

const WRITE_DELAY_MS = 300;

const buildInputs = rateKurus => ({ hourlyRate: rateKurus ? formatMoneyInput(rateKurus) : '' });

/** A form over the hourly rate of an overtime month. A change is written to the month's entries when typing pauses. */
export const useOvertimeRateForm = ({ month, entries, hourlyRateKurus }) => {
    const updateRate = useUpdateOvertimeRate();
    const form = useForm({ rules: OVERTIME_RULES, initialInputs: buildInputs(hourlyRateKurus) });
    const [formMonth, setFormMonth] = useState(month);
    const hasEntries = entries.length > 0;
    const [hadEntries, setHadEntries] = useState(hasEntries);
    const writeTimers = useRef({});
    const rateBeforeEditing = useRef(null);

    if (formMonth !== month) {
        setFormMonth(month);
        form.resetInputs(hourlyRateKurus ? buildInputs(hourlyRateKurus) : form.inputs);
    }

    // An entry restored to an emptied month brings its own rate, which may differ from the one typed meanwhile.
    if (hadEntries !== hasEntries) {
        setHadEntries(hasEntries);
        if (hasEntries) {
            form.resetInputs(buildInputs(hourlyRateKurus));
        }
    }

    const changeRate = text => {
        form.updateInputs({ hourlyRate: text });
        // Erasing "100" passes through "10" and "1", so invalid text restores the rate from before the edit.
        const rateKurus = OVERTIME_RULES.hourlyRate(text).value ?? rateBeforeEditing.current?.[month];
        // The timer outlives the screen, so a rate typed just before leaving is still written.
        clearTimeout(writeTimers.current[month]);
        if (rateKurus && hasEntries) {
            writeTimers.current[month] = setTimeout(() => updateRate(month, rateKurus), WRITE_DELAY_MS);
        }
    };

    const rateProps = {
        ...form.getFieldProps('hourlyRate'),
        onChange: changeRate,
        onFocus: () => {
            rateBeforeEditing.current = { [month]: hourlyRateKurus };
        },
    };
    return { form, rateProps };
};
