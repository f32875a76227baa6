import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { BottomSheet } from '../components/BottomSheet';
import { Button } from '../components/Button';
import { useColors, useIsDarkTheme } from '../theme/theme';
import { MAX_DATE, MIN_DATE, getLocalTime, toDateString, toLocalDate } from '../utils/dates';

// java.util.Calendar numbers the weekdays from Sunday = 1.
const ANDROID_MONDAY = 2;
// Times are shown on a day without a DST transition, on which every time exists.
const TIME_REFERENCE_DATE = '2026-01-15';

const DATE_LIMITS = { minimumDate: toLocalDate(MIN_DATE), maximumDate: toLocalDate(MAX_DATE) };

const parseValue = (mode, value) =>
    mode === 'date' ? toLocalDate(value) : new Date(`${TIME_REFERENCE_DATE}T${value}:00`);

const formatValue = (mode, date) => (mode === 'date' ? toDateString(date) : getLocalTime(date));

// The dialog opens once per mount. The library's component would reopen it, and reset the user's selection,
// whenever a callback prop changes.
const AndroidDialog = props => {
    const { t } = useTranslation();
    const latestProps = useRef(props);

    useEffect(() => {
        latestProps.current = props;
    });

    useEffect(() => {
        const { mode, value } = latestProps.current;
        const cancel = () => latestProps.current.onCancel();
        DateTimePickerAndroid.open({
            mode,
            value: parseValue(mode, value),
            ...DATE_LIMITS,
            is24Hour: true,
            firstDayOfWeek: ANDROID_MONDAY,
            positiveButton: { label: t('actions.done') },
            negativeButton: { label: t('actions.cancel') },
            onValueChange: (_event, date) => latestProps.current.onConfirm(formatValue(mode, date)),
            onDismiss: cancel,
            onError: cancel,
        });
        return () => {
            // Dismissing rejects when the activity is gone, and the dialog has then gone with it.
            DateTimePickerAndroid.dismiss(mode).catch(() => {});
        };
    }, [t]);

    return null;
};

// The calendar's month title opens month and year wheels, which reach a date decades back in one gesture.
const IosSheet = ({ isVisible, mode, title, value, onConfirm, onCancel }) => {
    const { t } = useTranslation();
    const colors = useColors();
    const isDarkTheme = useIsDarkTheme();
    const [pickedValue, setPickedValue] = useState(null);
    const shownValue = pickedValue ?? value;

    return (
        <BottomSheet
            isVisible={isVisible}
            isFlush
            title={title}
            footer={<Button label={t('actions.done')} onPress={() => onConfirm(shownValue)} />}
            onClose={onCancel}
            onClosed={() => setPickedValue(null)}
        >
            <NativeDateTimePicker
                mode={mode}
                value={parseValue(mode, shownValue)}
                {...DATE_LIMITS}
                display={mode === 'date' ? 'inline' : 'spinner'}
                // Gives Turkish names and 24-hour time whatever the phone's region is.
                locale="tr-TR"
                accentColor={colors.accent}
                themeVariant={isDarkTheme ? 'dark' : 'light'}
                style={styles.picker}
                onValueChange={(_event, date) => setPickedValue(formatValue(mode, date))}
            />
        </BottomSheet>
    );
};

/** `value` and the argument of onConfirm are date strings, or time strings with mode="time". */
export const DateTimePicker = props => {
    const { isVisible } = props;

    useEffect(() => {
        if (isVisible) {
            Keyboard.dismiss();
        }
    }, [isVisible]);

    if (Platform.OS === 'android') {
        return isVisible && <AndroidDialog {...props} />;
    }
    return <IosSheet {...props} />;
};

const styles = StyleSheet.create({
    picker: { alignSelf: 'center' },
});
