import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { ListRow } from '../../components/ListRow';
import { Tag } from '../../components/Tag';
import { ROUTES } from '../../config/routes';
import { getMonthlyChange } from '../../domain/salary/salaryHistory';
import { translate } from '../../locales/i18n';
import { formatMonthName } from '../../utils/dateFormat';
import { formatMoney } from '../../utils/numberFormat';
import { formatChangeBase, formatSalaryChange, getChangeColor } from '../../utils/salaryFormat';

export const SalaryMonthRow = memo(({ history, index }) => {
    const navigation = useNavigation();
    const { id, month, netKurus, itemCount, isRaiseMonth, isLocked } = history[index];
    const raiseTag = isRaiseMonth && <Tag label={translate('salary.raiseTag')} />;
    const openDetail = () => navigation.navigate(ROUTES.SALARY_MONTH_DETAIL, { monthId: id });

    if (isLocked) {
        return (
            <ListRow
                title={formatMonthName(month)}
                tag={raiseTag}
                subtitle={translate('salary.locked.row')}
                trailingIcon="lock-outline"
                onPress={openDetail}
            />
        );
    }

    const change = getMonthlyChange(history, index);
    const itemCountText =
        itemCount > 0 ? translate('salary.itemCount', { count: itemCount }) : translate('salary.netOnly');

    const isChangeShown = change && !change.isLocked;

    return (
        <ListRow
            title={formatMonthName(month)}
            tag={raiseTag}
            subtitle={change?.hasGap ? formatChangeBase(change) : itemCountText}
            value={formatMoney(netKurus)}
            valueDetail={isChangeShown && formatSalaryChange(change)}
            valueDetailColor={isChangeShown ? getChangeColor(change) : undefined}
            onPress={openDetail}
        />
    );
});
