import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { Icon } from '../../../components/Icon';
import { spacing } from '../../../theme/tokens';
import { formatShiftDuration } from '../shiftText';

/** A start and an end time with their duration. `startProps` and `endProps` are field props of useForm. */
export const TimeRangeFields = ({ startProps, endProps }) => {
    const { t } = useTranslation();
    return (
        <View style={styles.container}>
            <View style={styles.fields}>
                <DateTimeField
                    mode="time"
                    label={t('calendar.editor.start')}
                    style={styles.field}
                    {...startProps}
                />
                <DateTimeField
                    mode="time"
                    label={t('calendar.editor.end')}
                    style={styles.field}
                    {...endProps}
                />
            </View>
            <View style={styles.duration}>
                <Icon name="timer-outline" size={18} color="accent" />
                <AppText variant="label" color="accent" aria-live="polite" style={styles.field}>
                    {formatShiftDuration({ start: startProps.value, end: endProps.value })}
                </AppText>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    container: { gap: spacing.sm },
    fields: { flexDirection: 'row', gap: spacing.md },
    field: { flex: 1 },
    duration: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
