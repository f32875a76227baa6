import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountGroup } from '../../components/AmountGroup';
import { AmountLine } from '../../components/AmountLine';
import { ListSection } from '../../components/ListSection';
import { translate } from '../../locales/i18n';
import { formatDayAndMonth } from '../../utils/dateFormat';
import { BalanceBar } from './BalanceBar';
import { CarryoverSheet } from './CarryoverSheet';
import { formatDayCount } from './formatDayCount';
import { RemainingDaysLine } from './RemainingDaysLine';

const describeCarryover = ({ carryoverSource, carryoverDayCount, usedCarryoverDayCount }) => {
    const expiringDayCount = carryoverDayCount - usedCarryoverDayCount;
    return [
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
    const isCarryoverKnown = balance.carryoverSource !== 'unknown';

    return (
        <>
            <ListSection
                title={t('leave.balance.title')}
                action={{
                    label: t(isCarryoverKnown ? 'leave.carryover.edit' : 'leave.carryover.enter'),
                    onPress: () => setIsEditingCarryover(true),
                }}
            >
                <AmountGroup>
                    <RemainingDaysLine label={t('leave.balance.remaining')} dayCount={remainingDayCount} />
                    <BalanceBar
                        remainingDayCount={remainingDayCount}
                        totalDayCount={entitledDayCount + carryoverDayCount}
                    />
                    <AmountLine
                        label={t('leave.balance.entitlement', { year })}
                        detail={describeUpcomingStep(balance)}
                        value={formatDayCount(entitledDayCount)}
                    />
                    <AmountLine
                        label={t('leave.carryover.title', { year: year - 1 })}
                        detail={describeCarryover(balance)}
                        value={
                            isCarryoverKnown
                                ? formatDayCount(carryoverDayCount)
                                : t('leave.carryover.unknown')
                        }
                    />
                    <AmountLine label={t('leave.balance.used')} value={formatDayCount(-usedDayCount)} />
                </AmountGroup>
            </ListSection>
            {isEditingCarryover && (
                <CarryoverSheet balance={balance} onClosed={() => setIsEditingCarryover(false)} />
            )}
        </>
    );
};
