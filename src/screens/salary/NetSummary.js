import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Tag } from '../../components/Tag';
import { formatMonth } from '../../utils/dateFormat';
import { formatMoney } from '../../utils/numberFormat';
import { formatChangeBase, formatSalaryChange, getChangeColor } from '../../utils/salaryFormat';

const describeChange = (t, change) => {
    if (!change) {
        return { text: t('salary.change.firstRecord'), color: 'textSecondary' };
    }
    if (change.isLocked) {
        return {
            text: t('salary.change.lockedBase', { month: formatMonth(change.baseMonth) }),
            color: 'textSecondary',
        };
    }
    const base = change.raiseMonth ? t('salary.change.fromBeforeRaise') : formatChangeBase(change);
    const text =
        change.amountKurus === 0
            ? t('salary.change.noneFromBase', { base })
            : `${base} ${formatSalaryChange(change)}`;
    return { text, color: getChangeColor(change) };
};

/** A month's net as a headline, over its monthly or raise `change`. */
export const NetSummary = ({ salaryMonth, change }) => {
    const { t } = useTranslation();
    const { text, color } = describeChange(t, change);
    return (
        <View accessible style={styles.summary}>
            <View style={styles.titleLine}>
                <AppText variant="secondary" color="textSecondary">
                    {t('salary.netOfMonth', { month: formatMonth(salaryMonth.month) })}
                </AppText>
                {salaryMonth.isRaiseMonth && <Tag label={t('salary.raiseTag')} />}
            </View>
            <AppText variant="result" numberOfLines={1} adjustsFontSizeToFit>
                {formatMoney(salaryMonth.netKurus)}
            </AppText>
            <AppText variant="secondary" color={color} isTabular>
                {text}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    summary: { gap: 2 },
    titleLine: { minHeight: 20, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
