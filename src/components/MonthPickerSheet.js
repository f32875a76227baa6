import { useState } from 'react';
import { View } from 'react-native';
import { translate } from '../locales/i18n';
import { createThemedStyles } from '../theme/theme';
import { radius, sizes, spacing } from '../theme/tokens';
import { splitIntoChunks } from '../utils/collections';
import { formatMonth, formatMonthName } from '../utils/dateFormat';
import { buildMonth, getYear } from '../utils/dates';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Stepper } from './Stepper';
import { Touchable } from './Touchable';

const MonthGrid = ({ selectedMonth, onSelect }) => {
    const styles = useStyles();
    const [year, setYear] = useState(getYear(selectedMonth));
    const months = Array.from({ length: 12 }, (_, index) => buildMonth(year, index + 1));

    return (
        <View role="radiogroup" aria-label={translate('dates.selectMonth')} style={styles.grid}>
            <Stepper
                previousLabel={translate('dates.previousYear')}
                nextLabel={translate('dates.nextYear')}
                onStep={step => setYear(year + step)}
            >
                <AppText variant="title" isTabular>
                    {year}
                </AppText>
            </Stepper>
            {splitIntoChunks(months, 3).map(quarter => (
                <View key={quarter[0]} style={styles.row}>
                    {quarter.map(month => (
                        <Touchable
                            key={month}
                            role="radio"
                            aria-label={formatMonth(month)}
                            aria-checked={month === selectedMonth}
                            style={[styles.month, month === selectedMonth && styles.selected]}
                            onPress={() => onSelect(month)}
                        >
                            <AppText variant="bodyMedium" color={month === selectedMonth ? 'onFill' : 'text'}>
                                {formatMonthName(month)}
                            </AppText>
                        </Touchable>
                    ))}
                </View>
            ))}
        </View>
    );
};

export const MonthPickerSheet = ({ month, onSelect, onClose, ...sheetProps }) => {
    const handleSelect = selectedMonth => {
        onClose();
        onSelect(selectedMonth);
    };
    return (
        <BottomSheet title={translate('dates.selectMonth')} onClose={onClose} {...sheetProps}>
            <MonthGrid selectedMonth={month} onSelect={handleSelect} />
        </BottomSheet>
    );
};

const useStyles = createThemedStyles(colors => ({
    grid: { gap: spacing.sm },
    row: { flexDirection: 'row', gap: spacing.sm },
    month: {
        flex: 1,
        minHeight: sizes.control,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.md,
        backgroundColor: colors.background,
    },
    selected: { backgroundColor: colors.accentFill },
}));
