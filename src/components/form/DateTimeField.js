import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useToday } from '../../context/TodayContext';
import { formatDate } from '../../utils/dateFormat';
import { PickerField } from './PickerField';

/**
 * Picks a date string, or a time string with mode="time", in the platform's picker. An empty date field opens
 * the picker at `defaultDate`, or today. isClearable lets the user set the value back to null.
 */
export const DateTimeField = memo(
    ({ mode = 'date', label, value, defaultDate, isClearable, onChange, ...fieldProps }) => {
        const { t } = useTranslation();
        const { DateTimePicker } = useServices();
        const today = useToday();
        const [isOpen, setIsOpen] = useState(false);
        const isDate = mode === 'date';

        const handleConfirm = pickedValue => {
            setIsOpen(false);
            onChange(pickedValue);
        };

        return (
            <PickerField
                label={label}
                text={value && isDate ? formatDate(value) : value}
                placeholder={t(isDate ? 'dates.selectDate' : 'dates.selectTime')}
                icon={isDate ? 'calendar-blank-outline' : 'clock-outline'}
                onPress={() => setIsOpen(true)}
                onClear={isClearable ? () => onChange(null) : undefined}
                {...fieldProps}
            >
                <DateTimePicker
                    isVisible={isOpen}
                    mode={mode}
                    title={label}
                    value={value ?? defaultDate ?? today}
                    onConfirm={handleConfirm}
                    onCancel={() => setIsOpen(false)}
                />
            </PickerField>
        );
    },
);
