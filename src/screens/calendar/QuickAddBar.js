import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useOverlappingEntries } from '../../hooks/calendar/useOverlappingEntries';
import { spacing } from '../../theme/tokens';
import { formatDayAndMonth } from '../../utils/dateFormat';
import { ShiftTypeChip } from './ShiftTypeChip';

/** The bottom bar of quick add. `quickAdd` is the result of useQuickAdd. */
export const QuickAddBar = ({ quickAdd, types }) => {
    const { t } = useTranslation();
    const count = quickAdd.addedEntries.length;
    const lastEntry = quickAdd.addedEntries[count - 1];
    const hasOverlap = useOverlappingEntries(lastEntry).length > 0;
    const { finish } = quickAdd;

    useEffect(() => {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            finish();
            return true;
        });
        return () => subscription.remove();
    }, [finish]);

    return (
        <>
            <View style={styles.status}>
                <View accessible aria-live="polite" style={styles.texts}>
                    <AppText variant="bodyStrong">
                        {count > 0
                            ? t('calendar.quickAdd.addedCount', { count })
                            : t('calendar.quickAdd.prompt')}
                    </AppText>
                    <AppText variant="secondary" color={hasOverlap ? 'warning' : 'textSecondary'}>
                        {hasOverlap
                            ? t('calendar.quickAdd.overlap', { date: formatDayAndMonth(lastEntry.date) })
                            : t('calendar.quickAdd.hint')}
                    </AppText>
                </View>
                <Button label={t('calendar.quickAdd.finish')} onPress={finish} />
            </View>
            <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.typeList}>
                <View role="radiogroup" aria-label={t('calendar.editor.type')} style={styles.types}>
                    {types.map(type => (
                        <ShiftTypeChip
                            key={type.id}
                            type={type}
                            isSelected={type.id === quickAdd.type.id}
                            onSelect={quickAdd.selectType}
                        />
                    ))}
                </View>
            </ScrollView>
        </>
    );
};

const styles = StyleSheet.create({
    status: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    texts: { flex: 1, gap: 2 },
    typeList: { marginHorizontal: -spacing.lg },
    types: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
});
