import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useShowToast } from '../../../context/ToastContext';
import { PREMIUM_FEATURES } from '../../../domain/freeLimits';
import { CONFLICT_MODES, countRangeDays, listPlannedShifts } from '../../../domain/patterns/patternPlan';
import { sumShiftMinutes } from '../../../domain/shifts/shiftTime';
import { useShiftLookup } from '../../../hooks/calendar/useShiftLookup';
import { useApplyPattern } from '../../../hooks/patterns/usePatternMutations';
import { usePremiumGate } from '../../../hooks/usePremiumGate';
import { spacing } from '../../../theme/tokens';
import { formatMinutes } from '../../../utils/numberFormat';
import { ConflictSheet } from './ConflictSheet';

/** Shows the totals of plannedDays and applies the form's pattern, after asking about entries in its range. */
export const ApplyPatternBar = ({ form, plannedDays, onApplied }) => {
    const { t } = useTranslation();
    const showToast = useShowToast();
    const { runWithPremium } = usePremiumGate();
    const applyPattern = useApplyPattern();
    const listShifts = useShiftLookup();
    const [isApplying, setIsApplying] = useState(false);
    const [isAsking, setIsAsking] = useState(false);
    const [conflictingEntries, setConflictingEntries] = useState([]);
    const shifts = listPlannedShifts(plannedDays);

    const writePattern = async conflictMode => {
        // isApplying stays true after a success, so the button ignores taps while the screen closes.
        setIsApplying(true);
        if (await applyPattern(form.pattern, conflictMode)) {
            onApplied();
        } else {
            setIsApplying(false);
        }
    };

    const applyOrAsk = async () => {
        if (shifts.length === 0) {
            showToast({ message: t('patterns.errors.noShiftInRange'), tone: 'danger' });
            return;
        }
        const entries = await listShifts(form.pattern);
        if (entries === null) {
            return;
        }
        if (entries.length > 0) {
            setConflictingEntries(entries);
            setIsAsking(true);
        } else {
            await writePattern(CONFLICT_MODES.KEEP);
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
                isLoading={isApplying}
                style={styles.button}
                onPress={() => form.submit(() => runWithPremium(PREMIUM_FEATURES.SHIFT_PATTERNS, applyOrAsk))}
            />
            <ConflictSheet
                isVisible={isAsking}
                entryCount={conflictingEntries.length}
                shiftCountIfKept={listPlannedShifts(plannedDays, conflictingEntries).length}
                onClose={() => setIsAsking(false)}
                onChoose={writePattern}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    totals: { flexGrow: 4, flexShrink: 1 },
    button: { flexGrow: 2 },
});
