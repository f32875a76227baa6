import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { HeaderAction } from '../../../components/HeaderAction';
import { ListItemFrame } from '../../../components/ListItemFrame';
import { Section } from '../../../components/Section';
import { SectionHeader } from '../../../components/SectionHeader';
import { FREE_SAVED_CALCULATION_COUNT, PREMIUM_FEATURES } from '../../../domain/freeLimits';
import { useDeleteCalculationWithUndo } from '../../../hooks/calculators/useDeleteCalculationWithUndo';
import { useSavedCalculationCount } from '../../../hooks/calculators/useSavedCalculations';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { usePremiumGate } from '../../../hooks/usePremiumGate';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { spacing } from '../../../theme/tokens';
import { SavedCalculationRow } from './SavedCalculationRow';

const DOUBLE_TAP_INTERVAL_MS = 500;

const ListHeader = ({ savedCount }) => {
    const { t } = useTranslation();
    const { isPremium, openPaywall } = usePremiumGate();
    const limit = FREE_SAVED_CALCULATION_COUNT;
    const titleKey =
        isPremium || savedCount > limit ? 'savedCalculations.count' : 'savedCalculations.freeCount';
    const upgradeAction = {
        label: t('savedCalculations.removeLimit'),
        onPress: () => openPaywall(PREMIUM_FEATURES.SAVED_CALCULATIONS),
    };
    return <SectionHeader title={t(titleKey, { savedCount, limit })} action={!isPremium && upgradeAction} />;
};

export const SavedCalculationList = ({ rows, onEndReached }) => {
    const { t } = useTranslation();
    const savedCount = useSavedCalculationCount().data ?? rows.length;
    const deleteWithUndo = useDeleteCalculationWithUndo(savedCount);
    const [isEditing, setIsEditing] = useState(false);

    // The next row moves under the finger, so the second tap of a double tap would delete it too.
    const handleDeletePress = useExclusiveAction(async row => {
        await deleteWithUndo(row);
        await new Promise(resolve => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
    });

    const handleDelete = useStableCallback(isEditing ? handleDeletePress : deleteWithUndo);

    const renderRow = ({ item, index }) => (
        <ListItemFrame isFirst={index === 0} isLast={index === rows.length - 1}>
            <SavedCalculationRow row={item} isEditing={isEditing} onDelete={handleDelete} />
        </ListItemFrame>
    );

    return (
        <>
            <HeaderAction
                icon={isEditing ? 'check' : 'pencil-outline'}
                label={t(isEditing ? 'actions.done' : 'actions.edit')}
                onPress={() => setIsEditing(!isEditing)}
            />
            <FlatList
                data={rows}
                renderItem={renderRow}
                windowSize={3}
                maxToRenderPerBatch={4}
                onEndReached={onEndReached}
                contentContainerStyle={styles.content}
                ListHeaderComponent={<ListHeader savedCount={savedCount} />}
                ListHeaderComponentStyle={styles.header}
                ListFooterComponent={<Section note={!isEditing && t('savedCalculations.swipeHint')} />}
                ListFooterComponentStyle={styles.footer}
            />
        </>
    );
};

const styles = StyleSheet.create({
    content: { padding: spacing.lg },
    header: { marginBottom: spacing.sm, zIndex: 1 },
    footer: { marginTop: spacing.sm },
});
