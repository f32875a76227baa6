import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Tag } from '../../components/Tag';
import { ROUTES } from '../../config/routes';
import { getMonthlyChange } from '../../domain/salary/salaryHistory';
import { formatMonthName } from '../../utils/dateFormat';
import { formatMoney } from '../../utils/numberFormat';
import { formatChangeBase, formatSalaryChange, getChangeColor } from '../../utils/salaryFormat';

export const SalaryMonthRow = memo(({ history, index }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { id, month, netKurus, itemCount, isRaiseMonth, isLocked } = history[index];
    const rowProps = {
        title: formatMonthName(month),
        tag: isRaiseMonth && <Tag label={t('salary.raiseTag')} />,
        onPress: () => navigation.navigate(ROUTES.SALARY_MONTH_DETAIL, { monthId: id }),
    };

    if (isLocked) {
        return <ListRow {...rowProps} subtitle={t('salary.locked.row')} trailingIcon="lock-outline" />;
    }

    const change = getMonthlyChange(history, index);
    const subtitleLines = [
        itemCount > 0 && t('salary.itemCount', { count: itemCount }),
        change?.hasGap && formatChangeBase(change),
    ];
    const changeProps = change &&
        !change.isLocked && {
            valueDetail: formatSalaryChange(change),
            valueDetailColor: getChangeColor(change),
        };

    return (
        <ListRow
            {...rowProps}
            {...changeProps}
            subtitle={subtitleLines.filter(Boolean).join('\n')}
            value={formatMoney(netKurus)}
        />
    );
});
