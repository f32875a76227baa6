import { memo, useState } from 'react';
import { OptionSheet } from '../OptionSheet';
import { PickerField } from './PickerField';

/** Picks one of `options` in a sheet. See OptionSheet for their shape. */
export const SelectField = memo(({ label, options, value, onChange, ...fieldProps }) => {
    const [isOpen, setIsOpen] = useState(false);
    const text = options.find(option => option.value === value)?.label;
    return (
        <PickerField
            label={label}
            text={text}
            icon="chevron-down"
            onPress={() => setIsOpen(true)}
            {...fieldProps}
        >
            <OptionSheet
                isVisible={isOpen}
                title={label}
                options={options}
                value={value}
                onSelect={onChange}
                onClose={() => setIsOpen(false)}
            />
        </PickerField>
    );
});
