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
    const hasEntries = entries.length > 0;
    const [previous, setPrevious] = useState({ month, hasEntries });
    const [rateBeforeEditKurus, setRateBeforeEditKurus] = useState(hourlyRateKurus);
    const writeTimers = useRef({});

    // The field takes the stored rate when the month changes, and when an empty month gets an entry, as by Undo.
    if (previous.month !== month || previous.hasEntries !== hasEntries) {
        setPrevious({ month, hasEntries });
        if (hourlyRateKurus && (previous.month !== month || hasEntries)) {
            form.resetInputs(buildInputs(hourlyRateKurus));
            setRateBeforeEditKurus(hourlyRateKurus);
        }
    }

    const changeRate = text => {
        form.updateInputs({ hourlyRate: text });
        // Erasing "100" passes through "10" and "1", so invalid text restores the rate from before the edit.
        const rateKurus = OVERTIME_RULES.hourlyRate(text).value ?? rateBeforeEditKurus;
        // The timer outlives the screen, so a rate typed just before leaving is still written.
        clearTimeout(writeTimers.current[month]);
        if (hasEntries) {
            writeTimers.current[month] = setTimeout(() => updateRate(month, rateKurus), WRITE_DELAY_MS);
        }
    };

    const rateProps = {
        ...form.getFieldProps('hourlyRate'),
        onChange: changeRate,
        onFocus: () => setRateBeforeEditKurus(hourlyRateKurus),
    };
    return { form, rateProps };
};
