import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Tag } from '../../components/Tag';
import { Touchable } from '../../components/Touchable';
import { ROUTES } from '../../config/routes';
import { getMonthlyChange } from '../../domain/salary/salaryHistory';
import { sizes, spacing } from '../../theme/tokens';
import { formatMonthName } from '../../utils/dateFormat';
import { formatMoney } from '../../utils/numberFormat';
import { formatChangeBase, formatSalaryChange, getChangeColor } from '../../utils/salaryFormat';

// A change is too wide for ListRow's value column on a narrow phone, so here each of the two lines wraps by itself.
export const SalaryMonthRow = memo(({ history, index }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { id, month, netKurus, itemCount, isRaiseMonth, isLocked } = history[index];
    const raiseTag = isRaiseMonth && <Tag label={t('salary.raiseTag')} />;
    const openDetail = () => navigation.navigate(ROUTES.SALARY_MONTH_DETAIL, { monthId: id });

    if (isLocked) {
        return (
            <ListRow
                title={formatMonthName(month)}
                tag={raiseTag}
                subtitle={t('salary.locked.row')}
                trailingIcon="lock-outline"
                onPress={openDetail}
            />
        );
    }

    const change = getMonthlyChange(history, index);
    const itemCountText = itemCount > 0 ? t('salary.itemCount', { count: itemCount }) : t('salary.netOnly');

    return (
        <Touchable style={styles.row} onPress={openDetail}>
            <View style={styles.lines}>
                <View style={styles.line}>
                    <AppText variant="bodyMedium">{formatMonthName(month)}</AppText>
                    {raiseTag}
                    <AppText variant="bodyStrong" isTabular style={styles.value}>
                        {formatMoney(netKurus)}
                    </AppText>
                </View>
                <View style={styles.line}>
                    <AppText variant="secondary" color="textSecondary">
                        {change?.hasGap ? formatChangeBase(change) : itemCountText}
                    </AppText>
                    {change && !change.isLocked && (
                        <AppText
                            variant="secondary"
                            color={getChangeColor(change)}
                            isTabular
                            style={styles.value}
                        >
                            {formatSalaryChange(change)}
                        </AppText>
                    )}
                </View>
            </View>
            <Icon name="chevron-right" size={20} color="textTertiary" />
        </Touchable>
    );
});

const styles = StyleSheet.create({
    row: {
        minHeight: sizes.row,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingLeft: spacing.lg,
        paddingRight: spacing.md,
        paddingVertical: 10,
    },
    lines: { flex: 1, gap: 2 },
    line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
    value: { marginLeft: 'auto', maxWidth: '100%', textAlign: 'right' },
});
