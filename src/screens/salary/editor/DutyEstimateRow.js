import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { AmountLine } from '../../../components/AmountLine';
import { AppText } from '../../../components/AppText';
import { MonthPickerSheet } from '../../../components/MonthPickerSheet';
import { OutdatedBanner } from '../../../components/pay/OutdatedBanner';
import { QueryContent } from '../../../components/QueryContent';
import { TextLink } from '../../../components/TextLink';
import { getDutyEstimate } from '../../../domain/salary/dutyEstimate';
import { useShiftMonth } from '../../../hooks/calendar/useShiftMonth';
import { createThemedStyles } from '../../../theme/theme';
import { radius, spacing } from '../../../theme/tokens';
import { formatMonth } from '../../../utils/dateFormat';
import { formatMoney, formatMoneyInput } from '../../../utils/numberFormat';

/**
 * The calendar's duty estimate for dutyMonth, which the user can change. With onUseAmount, it offers the estimate
 * as the text of the amount field.
 */
export const DutyEstimateRow = memo(({ dutyMonth, onMonthChange, onUseAmount }) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const shiftMonthQuery = useShiftMonth(dutyMonth);
    const [isPickerVisible, setIsPickerVisible] = useState(false);
    const { estimateKurus, valueGroups, missingReason } = shiftMonthQuery.data
        ? getDutyEstimate(shiftMonthQuery.data.summary)
        : {};
    const month = formatMonth(dutyMonth);

    const chooseMonth = () => {
        Keyboard.dismiss();
        setIsPickerVisible(true);
    };

    const renderEstimate = () =>
        missingReason ? (
            <AppText variant="secondary" color="textSecondary">
                {t(`salary.payslip.missing.${missingReason}`, { month })}
            </AppText>
        ) : (
            <AmountLine
                emphasis="strong"
                label={t('salary.payslip.estimate')}
                value={formatMoney(estimateKurus)}
            />
        );

    return (
        <>
            <View style={styles.panel}>
                <View style={styles.estimate}>
                    <QueryContent query={shiftMonthQuery}>{renderEstimate}</QueryContent>
                </View>
                {missingReason !== 'fixedPayment' && (
                    <View style={styles.links}>
                        <TextLink
                            label={t('salary.payslip.estimateSource', { month })}
                            icon="chevron-down"
                            accessibilityHint={t('dates.selectMonth')}
                            onPress={chooseMonth}
                        />
                        {onUseAmount && estimateKurus !== undefined && (
                            <TextLink
                                label={t('salary.payslip.useEstimate')}
                                onPress={() => onUseAmount(formatMoneyInput(estimateKurus))}
                            />
                        )}
                    </View>
                )}
            </View>
            {valueGroups && <OutdatedBanner month={dutyMonth} valueGroups={valueGroups} />}
            <MonthPickerSheet
                isVisible={isPickerVisible}
                month={dutyMonth}
                onSelect={onMonthChange}
                onClose={() => setIsPickerVisible(false)}
            />
        </>
    );
});

const useStyles = createThemedStyles(colors => ({
    panel: { borderRadius: radius.md, backgroundColor: colors.accentTint },
    estimate: { padding: spacing.md },
    links: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        marginTop: -spacing.md,
        paddingHorizontal: spacing.sm,
    },
}));
