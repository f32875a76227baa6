import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Tag } from '../../components/Tag';
import { spacing } from '../../theme/tokens';
import { formatMonth } from '../../utils/dateFormat';
import { formatMoney } from '../../utils/numberFormat';
import { formatChangeBase, formatSalaryChange, getChangeColor } from '../../utils/salaryFormat';

// From here on, an amount in the result type is wider than a narrow phone with large text.
const LONG_AMOUNT_KURUS = 1_000_000_00;

const describeChange = (t, change) => {
    if (!change) {
        return { text: t('salary.change.firstRecord') };
    }
    if (change.isLocked) {
        return { text: t('salary.change.lockedBase', { month: formatMonth(change.baseMonth) }) };
    }
    const base = change.raiseMonth ? t('salary.change.fromBeforeRaise') : formatChangeBase(change);
    return change.amountKurus === 0
        ? { text: t('salary.change.noneFromBase', { base }) }
        : { text: base, figures: formatSalaryChange(change) };
};

/** A month's net as a headline, over its monthly or raise `change`. */
export const NetSummary = ({ salaryMonth, change }) => {
    const { t } = useTranslation();
    const { text, figures } = describeChange(t, change);
    return (
        <View accessible style={styles.summary}>
            <View style={styles.line}>
                <AppText variant="secondary" color="textSecondary">
                    {t('salary.netOfMonth', { month: formatMonth(salaryMonth.month) })}
                </AppText>
                {salaryMonth.isRaiseMonth && <Tag label={t('salary.raiseTag')} />}
            </View>
            <AppText variant={salaryMonth.netKurus < LONG_AMOUNT_KURUS ? 'result' : 'figure'}>
                {formatMoney(salaryMonth.netKurus)}
            </AppText>
            <View style={styles.line}>
                <AppText variant="secondary" color="textSecondary" style={styles.text}>
                    {text}
                </AppText>
                {figures && (
                    <AppText variant="label" color={getChangeColor(change)} style={styles.text}>
                        {figures}
                    </AppText>
                )}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    summary: { gap: 2 },
    line: {
        minHeight: 20,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: spacing.xs,
    },
    text: { flexShrink: 1 },
});
