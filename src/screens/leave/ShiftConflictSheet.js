import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountGroup } from '../../components/AmountGroup';
import { AmountLine } from '../../components/AmountLine';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ShiftTypeDot } from '../../components/shifts/ShiftTypeDot';
import { useDeferredAction } from '../../hooks/useDeferredAction';
import { formatDayAndMonth } from '../../utils/dateFormat';

const MAX_LISTED_SHIFT_COUNT = 4;

/**
 * Opens on mount and asks whether to remove `shifts`. Unless the user cancels, onChoose(removedShiftIds) is called
 * once the sheet has closed, so that the caller can navigate.
 */
export const ShiftConflictSheet = ({ shifts, onChoose, onClosed }) => {
    const { t } = useTranslation();
    const [isVisible, setIsVisible] = useState(true);
    const { deferAction, runDeferredAction } = useDeferredAction();
    const unlistedCount = shifts.length - MAX_LISTED_SHIFT_COUNT;

    const chooseRemovedShifts = removedShiftIds => {
        deferAction(() => onChoose(removedShiftIds));
        setIsVisible(false);
    };

    const handleClosed = () => {
        onClosed();
        runDeferredAction();
    };

    return (
        <ConfirmSheet
            isVisible={isVisible}
            isDestructive
            title={t('leave.conflict.title', { count: shifts.length })}
            message={t('leave.conflict.message')}
            confirmLabel={t('leave.conflict.remove')}
            alternative={{
                label: t('leave.conflict.keep'),
                onPress: () => chooseRemovedShifts([]),
            }}
            onConfirm={() => chooseRemovedShifts(shifts.map(shift => shift.id))}
            onCancel={() => setIsVisible(false)}
            onClosed={handleClosed}
        >
            <Card>
                <AmountGroup>
                    {shifts.slice(0, MAX_LISTED_SHIFT_COUNT).map(({ id, date, start, end, type }) => (
                        <AmountLine
                            key={id}
                            leading={<ShiftTypeDot color={type.color} />}
                            label={type.name}
                            detail={`${start}–${end}`}
                            value={formatDayAndMonth(date)}
                        />
                    ))}
                    {unlistedCount > 0 && (
                        <AppText variant="secondary" color="textTertiary">
                            {t('leave.conflict.more', { count: unlistedCount })}
                        </AppText>
                    )}
                </AmountGroup>
            </Card>
        </ConfirmSheet>
    );
};
