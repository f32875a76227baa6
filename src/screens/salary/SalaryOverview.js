import { memo, useState } from 'react';
import { Card } from '../../components/Card';
import { getMonthlyChange, getRaiseChange } from '../../domain/salary/salaryHistory';
import { useIsPremium } from '../../hooks/usePremiumGate';
import { LockedChart } from './chart/LockedChart';
import { SalaryChart } from './chart/SalaryChart';
import { NetSummary } from './NetSummary';

/** The newest month's net over the chart. Touching the chart shows another month's, until the history changes. */
export const SalaryOverview = memo(({ history }) => {
    const isPremium = useIsPremium();
    const [selection, setSelection] = useState(null);
    const index = selection?.history === history ? selection.index : 0;
    const raiseChange = getRaiseChange(history, index);
    const hasRaiseFigures = raiseChange && !raiseChange.isLocked;

    const selectMonth = month =>
        setSelection({ history, index: history.findIndex(record => record.month === month) });

    return (
        <Card isPadded>
            <NetSummary
                salaryMonth={history[index]}
                change={hasRaiseFigures ? raiseChange : getMonthlyChange(history, index)}
            />
            {isPremium ? (
                <SalaryChart history={history} selectedMonth={history[index].month} onSelect={selectMonth} />
            ) : (
                <LockedChart />
            )}
        </Card>
    );
});
