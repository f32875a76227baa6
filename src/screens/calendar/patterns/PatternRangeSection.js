import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { SegmentedControl } from '../../../components/form/SegmentedControl';
import { spacing } from '../../../theme/tokens';

const MONTH_COUNTS = [1, 3, 6, 12];

export const PatternRangeSection = ({ form, hasStartTime }) => {
    const { t } = useTranslation();
    const monthCountOptions = MONTH_COUNTS.map(count => ({
        value: count,
        label: t('patterns.monthCount', { count }),
    }));

    return (
        <Card isPadded style={styles.card}>
            <View style={styles.start}>
                <DateTimeField
                    label={t('patterns.startDate')}
                    value={form.inputs.startDate}
                    style={styles.date}
                    onChange={form.setStartDate}
                />
                {hasStartTime && (
                    <DateTimeField
                        {...form.getFieldProps('startTime')}
                        mode="time"
                        label={t('patterns.startTime')}
                        style={styles.time}
                    />
                )}
            </View>
            <DateTimeField
                {...form.getFieldProps('endDate')}
                label={t('patterns.endDate')}
                onChange={form.setEndDate}
            />
            <SegmentedControl
                label={t('patterns.duration')}
                options={monthCountOptions}
                value={form.inputs.monthCount}
                onChange={form.setMonthCount}
            />
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { gap: spacing.md },
    start: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
    date: { flexGrow: 3, flexBasis: 176 },
    time: { flexGrow: 1, flexBasis: 112 },
});
