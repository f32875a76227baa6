import { useRef } from 'react';
import { BottomSheet } from '../../src/components/BottomSheet';
import { Button } from '../../src/components/Button';
import { translate } from '../../src/locales/i18n';
import { MAX_DATE, MIN_DATE } from '../../src/utils/dates';

/** Stands in for the native picker with the browser's date or time input. */
export const BrowserDateTimePicker = ({ isVisible, mode, title, value, onConfirm, onCancel }) => {
    const input = useRef(null);
    const confirm = () => input.current.reportValidity() && onConfirm(input.current.value);
    return (
        <BottomSheet
            isVisible={isVisible}
            title={title}
            footer={<Button label={translate('actions.done')} onPress={confirm} />}
            onClose={onCancel}
        >
            <input
                ref={input}
                className="picker"
                type={mode}
                aria-label={title}
                defaultValue={value}
                min={mode === 'date' ? MIN_DATE : undefined}
                max={mode === 'date' ? MAX_DATE : undefined}
                required
            />
        </BottomSheet>
    );
};
