import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useShowToast } from '../../../context/ToastContext';
import { PREMIUM_FEATURES } from '../../../domain/freeLimits';
import { CONFLICT_MODES, listPlannedShifts } from '../../../domain/patterns/patternPlan';
import { sumShiftMinutes } from '../../../domain/shifts/shiftTime';
import { useShiftLookup } from '../../../hooks/calendar/useShiftLookup';
import { useApplyPattern } from '../../../hooks/patterns/usePatternMutations';
import { useDeferredAction } from '../../../hooks/useDeferredAction';
import { usePremiumGate } from '../../../hooks/usePremiumGate';
import { spacing } from '../../../theme/tokens';
import { countRangeDays } from '../../../utils/dates';
import { formatMinutes } from '../../../utils/numberFormat';
import { ConflictSheet } from './ConflictSheet';

/** Shows the totals of plannedDays and applies the form's pattern, after asking about entries in its range. */
export const ApplyPatternBar = ({ form, plannedDays, onApplied }) => {
    const { t } = useTranslation();
    const showToast = useShowToast();
    const { runWithPremium } = usePremiumGate();
    const applyPattern = useApplyPattern();
    const listShifts = useShiftLookup();
    // True from the start of a write unless it fails, so the button ignores taps while the screen closes.
    const isSubmitted = useRef(false);
    const [conflict, setConflict] = useState({ isVisible: false, entryCount: 0, shiftCountIfKept: 0 });
    const { deferAction, runDeferredAction } = useDeferredAction();
    const shifts = useMemo(() => listPlannedShifts(plannedDays), [plannedDays]);

    const closeSheet = () => setConflict({ ...conflict, isVisible: false });

    const writePattern = async conflictMode => {
        isSubmitted.current = true;
        const isApplied = await applyPattern(form.pattern, conflictMode);
        isSubmitted.current = isApplied;
        return isApplied;
    };

    const leaveIfApplied = isApplied => isApplied && onApplied();

    // The write runs while the sheet closes.
    const resolveConflict = conflictMode => {
        closeSheet();
        const pendingWrite = writePattern(conflictMode);
        deferAction(() => pendingWrite.then(leaveIfApplied));
        return pendingWrite;
    };

    const applyOrAsk = async () => {
        if (isSubmitted.current) {
            return;
        }
        if (shifts.length === 0) {
            showToast({ message: t('patterns.errors.noShiftInRange'), tone: 'danger' });
            return;
        }
        const entries = await listShifts(form.pattern);
        if (entries === null) {
            return;
        }
        if (entries.length > 0) {
            const shiftCountIfKept = listPlannedShifts(plannedDays, entries).length;
            setConflict({ isVisible: true, entryCount: entries.length, shiftCountIfKept });
        } else {
            leaveIfApplied(await writePattern(CONFLICT_MODES.KEEP));
        }
    };

    return (
        <View style={styles.bar}>
            {plannedDays.length > 0 && (
                <View accessible style={styles.totals}>
                    <AppText variant="secondary" color="textSecondary" isTabular>
                        {t('patterns.rangeTotals', {
                            dayCount: countRangeDays(form.pattern),
                            hours: formatMinutes(sumShiftMinutes(shifts)),
                        })}
                    </AppText>
                    <AppText variant="figure" isTabular>
                        {t('patterns.shiftCount', { count: shifts.length })}
                    </AppText>
                </View>
            )}
            <Button
                label={t('patterns.apply')}
                style={styles.button}
                onPress={() => form.submit(() => runWithPremium(PREMIUM_FEATURES.SHIFT_PATTERNS, applyOrAsk))}
            />
            <ConflictSheet
                {...conflict}
                onChoose={resolveConflict}
                onCancel={closeSheet}
                onClosed={runDeferredAction}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    totals: { flexGrow: 4, flexShrink: 1 },
    button: { flexGrow: 2 },
});
