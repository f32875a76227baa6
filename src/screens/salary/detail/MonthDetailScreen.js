import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { HeaderAction } from '../../../components/HeaderAction';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { ROUTES } from '../../../config/routes';
import { getDefaultDutyMonth } from '../../../domain/salary/dutyEstimate';
import { getMonthlyChange, getRaiseChange } from '../../../domain/salary/salaryHistory';
import { sumItemsOfKind } from '../../../domain/salary/salaryItems';
import { useHeaderTitle } from '../../../hooks/useHeaderTitle';
import { formatMonth } from '../../../utils/dateFormat';
import { DeleteMonthButton } from '../DeleteMonthButton';
import { NetSummary } from '../NetSummary';
import { SalaryMonthLoader } from '../SalaryMonthLoader';
import { ItemsSection } from './ItemsSection';
import { MonthlyChangeSection } from './MonthlyChangeSection';
import { PayslipCheckSection } from './PayslipCheckSection';
import { RaiseChangeSection } from './RaiseChangeSection';

const MonthDetail = ({ history, salaryMonth, items, onEdit }) => {
    const { t } = useTranslation();
    const index = history.indexOf(salaryMonth);
    const monthlyChange = getMonthlyChange(history, index);
    const raiseChange = getRaiseChange(history, index);
    useHeaderTitle(formatMonth(salaryMonth.month));

    return (
        <ScreenLayout>
            <HeaderAction icon="pencil-outline" label={t('actions.edit')} onPress={onEdit} />
            <Card isPadded>
                <NetSummary salaryMonth={salaryMonth} change={monthlyChange} />
            </Card>
            <ItemsSection items={items} onEdit={onEdit} />
            {items.some(item => item.kind === 'duty') && (
                <PayslipCheckSection
                    dutyMonth={salaryMonth.dutyEstimateMonth ?? getDefaultDutyMonth(salaryMonth.month)}
                    receivedKurus={sumItemsOfKind(items, 'duty')}
                />
            )}
            {monthlyChange && !monthlyChange.isLocked && (
                <MonthlyChangeSection change={monthlyChange} baseRecord={history[index + 1]} items={items} />
            )}
            {raiseChange && <RaiseChangeSection change={raiseChange} />}
            <DeleteMonthButton salaryMonth={salaryMonth} />
        </ScreenLayout>
    );
};

export const MonthDetailScreen = ({ navigation, route }) => {
    const { monthId } = route.params;
    const openEditor = () => navigation.navigate(ROUTES.SALARY_MONTH_EDITOR, { monthId });
    return (
        <SalaryMonthLoader monthId={monthId}>
            {data => <MonthDetail {...data} onEdit={openEditor} />}
        </SalaryMonthLoader>
    );
};
