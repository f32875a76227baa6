import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountGroup } from '../../components/AmountGroup';
import { AmountLine } from '../../components/AmountLine';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { translate } from '../../locales/i18n';
import { formatDayAndMonth } from '../../utils/dateFormat';
import { BalanceBar } from './BalanceBar';
import { CarryoverSheet } from './CarryoverSheet';
import { formatDayCount } from './formatDayCount';

const describeCarryover = ({ carryoverSource, carryoverDayCount, usedCarryoverDayCount }) => {
    const expiringDayCount = carryoverDayCount - usedCarryoverDayCount;
    return [
        carryoverSource === 'unknown' && translate('leave.carryover.unknown'),
        carryoverSource === 'derived' && translate('leave.carryover.derived'),
        expiringDayCount > 0 && translate('leave.carryover.expiring', { count: expiringDayCount }),
    ]
        .filter(Boolean)
        .join('\n');
};

const describeUpcomingStep = ({ upcomingStep }) =>
    upcomingStep &&
    translate('leave.balance.upcomingStep', {
        date: formatDayAndMonth(upcomingStep.date),
        count: upcomingStep.dayCount,
    });

export const LeaveBalanceCard = ({ balance }) => {
    const { t } = useTranslation();
    const [isEditingCarryover, setIsEditingCarryover] = useState(false);
    const { year, entitledDayCount, carryoverDayCount, usedDayCount, remainingDayCount } = balance;
    const isExceeded = remainingDayCount < 0;

    return (
        <>
            <ListSection>
                <AmountGroup>
                    <AmountLine
                        emphasis="total"
                        label={t(isExceeded ? 'leave.balance.exceeded' : 'leave.balance.remaining')}
                        value={formatDayCount(Math.abs(remainingDayCount))}
                        valueColor={isExceeded ? 'warning' : 'accent'}
                    />
                    <BalanceBar
                        remainingDayCount={remainingDayCount}
                        totalDayCount={entitledDayCount + carryoverDayCount}
                    />
                    <AmountLine
                        label={t('leave.balance.entitlement', { year })}
                        detail={describeUpcomingStep(balance)}
                        value={formatDayCount(entitledDayCount)}
                    />
                    <AmountLine label={t('leave.balance.used')} value={formatDayCount(usedDayCount)} />
                </AmountGroup>
                <ListRow
                    title={t('leave.carryover.title', { year: year - 1 })}
                    subtitle={describeCarryover(balance)}
                    value={balance.carryoverSource !== 'unknown' && formatDayCount(carryoverDayCount)}
                    onPress={() => setIsEditingCarryover(true)}
                />
            </ListSection>
            {isEditingCarryover && (
                <CarryoverSheet balance={balance} onClosed={() => setIsEditingCarryover(false)} />
            )}
        </>
    );
};
