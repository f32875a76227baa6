import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { ROUTES } from '../../config/routes';
import { useLatestSalary } from '../../hooks/salary/useLatestSalary';
import { formatMonth } from '../../utils/dateFormat';
import { formatMoney } from '../../utils/numberFormat';
import { formatChangeBase, formatSalaryChange, getChangeColor } from '../../utils/salaryFormat';
import { SectionError } from './SectionError';

export const LatestSalaryRow = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const latestSalary = useLatestSalary();

    if (latestSalary.isError) {
        return <SectionError query={latestSalary} />;
    }
    if (latestSalary.isPending) {
        return <ListRow title={t('home.salary.net')} subtitle={t('states.loading')} />;
    }
    if (latestSalary.data === null) {
        return (
            <ListRow
                icon="wallet-plus-outline"
                title={t('home.salary.addFirst')}
                subtitle={t('home.salary.addFirstSummary')}
                onPress={() => navigation.navigate(ROUTES.SALARY_MONTH_EDITOR)}
            />
        );
    }
    const { id, month, netKurus, change } = latestSalary.data;
    return (
        <ListRow
            title={formatMonth(month)}
            subtitle={change ? formatChangeBase(change) : t('home.salary.net')}
            value={formatMoney(netKurus)}
            valueDetail={change && formatSalaryChange(change)}
            valueDetailColor={change ? getChangeColor(change) : undefined}
            onPress={() => navigation.navigate(ROUTES.SALARY_MONTH_DETAIL, { monthId: id })}
        />
    );
};
