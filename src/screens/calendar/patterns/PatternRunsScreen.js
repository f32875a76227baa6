import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { IconBadge } from '../../../components/IconBadge';
import { ListItemFrame } from '../../../components/ListItemFrame';
import { ListRow } from '../../../components/ListRow';
import { QueryContent } from '../../../components/QueryContent';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { ROUTES } from '../../../config/routes';
import { PREMIUM_FEATURES } from '../../../domain/freeLimits';
import { findBlockingRun } from '../../../domain/patterns/patternPlan';
import { useUndoPatternRun } from '../../../hooks/patterns/usePatternMutations';
import { usePatternRuns } from '../../../hooks/patterns/usePatternQueries';
import { usePremiumGate } from '../../../hooks/usePremiumGate';
import { spacing } from '../../../theme/tokens';
import { formatDateRange } from '../../../utils/dateFormat';
import { UndoRunSheet } from './UndoRunSheet';

/** Lists the applied patterns. Undo is not a premium action, so it stays available after premium expires. */
export const PatternRunsScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const { isPremium, runWithPremium } = usePremiumGate();
    const runsQuery = usePatternRuns();
    const undoRun = useUndoPatternRun();
    const [selection, setSelection] = useState(null);
    const [isAsking, setIsAsking] = useState(false);

    const selectRun = run => {
        setSelection({ run, blockingRun: findBlockingRun(run, runsQuery.data) });
        setIsAsking(true);
    };

    const undoSelectedRun = async () => {
        await undoRun(selection.run.id);
        setIsAsking(false);
    };

    const renderRun = ({ item: run, index }) => {
        const details = [
            t('patterns.shiftCount', { count: run.entryCount }),
            run.replacedCount > 0 && t('patterns.runs.replacedCount', { count: run.replacedCount }),
        ];
        return (
            <ListItemFrame isFirst={index === 0} isLast={index === runsQuery.data.length - 1}>
                <ListRow
                    leading={<IconBadge icon="repeat" />}
                    title={t(`patterns.names.${run.patternKey}`)}
                    subtitle={`${formatDateRange(run.startDate, run.endDate)}\n${details.filter(Boolean).join(' · ')}`}
                    onPress={() => selectRun(run)}
                />
            </ListItemFrame>
        );
    };

    const emptyState = (
        <EmptyState
            icon="repeat"
            title={t('patterns.runs.emptyTitle')}
            message={t('patterns.runs.emptyMessage')}
            action={{
                label: t('patterns.title'),
                icon: isPremium ? undefined : 'lock-outline',
                onPress: () =>
                    runWithPremium(PREMIUM_FEATURES.SHIFT_PATTERNS, () =>
                        navigation.navigate(ROUTES.PATTERN_EDITOR),
                    ),
            }}
        />
    );

    const note = (
        <AppText variant="caption" color="textTertiary" style={styles.note}>
            {t('patterns.runs.note')}
        </AppText>
    );

    return (
        <ScreenLayout isScrollable={false}>
            <QueryContent query={runsQuery}>
                {runs => (
                    <FlatList
                        data={runs}
                        renderItem={renderRun}
                        ListEmptyComponent={emptyState}
                        ListFooterComponent={runs.length > 0 ? note : null}
                        contentContainerStyle={styles.list}
                    />
                )}
            </QueryContent>
            {selection && (
                <UndoRunSheet
                    {...selection}
                    isVisible={isAsking}
                    onUndo={undoSelectedRun}
                    onClose={() => setIsAsking(false)}
                />
            )}
        </ScreenLayout>
    );
};

const styles = StyleSheet.create({
    list: { flexGrow: 1, padding: spacing.lg },
    note: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
});
