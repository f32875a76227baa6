import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, sizes, spacing } from '../theme/tokens';
import { formatMonth } from '../utils/dateFormat';
import { addMonths } from '../utils/dates';
import { AppText } from './AppText';
import { MonthPickerSheet } from './MonthPickerSheet';
import { Stepper } from './Stepper';
import { Touchable } from './Touchable';

/** Steps through months with arrows; the month's name opens a picker. `children` follow the name. */
export const MonthSelector = memo(({ month, onChange, children }) => {
    const { t } = useTranslation();
    const [isPickerVisible, setIsPickerVisible] = useState(false);
    return (
        <Stepper
            previousLabel={t('dates.previousMonth')}
            nextLabel={t('dates.nextMonth')}
            onStep={step => onChange(addMonths(month, step))}
        >
            <Touchable
                accessibilityHint={t('dates.selectMonth')}
                style={styles.month}
                onPress={() => setIsPickerVisible(true)}
            >
                <AppText variant="title">{formatMonth(month)}</AppText>
            </Touchable>
            {children}
            <MonthPickerSheet
                isVisible={isPickerVisible}
                month={month}
                onSelect={onChange}
                onClose={() => setIsPickerVisible(false)}
            />
        </Stepper>
    );
});

const styles = StyleSheet.create({
    month: {
        minHeight: sizes.touchTarget,
        justifyContent: 'center',
        paddingHorizontal: spacing.sm,
        borderRadius: radius.md,
    },
});
