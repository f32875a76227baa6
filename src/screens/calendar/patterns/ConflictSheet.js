import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { CONFLICT_MODES } from '../../../domain/patterns/patternPlan';
import { formatNumber } from '../../../utils/numberFormat';

/** Asks what to do with the entryCount entries in a pattern's range. onChoose(conflictMode) runs after it has closed. */
export const ConflictSheet = ({ isVisible, entryCount, shiftCountIfKept, onClose, onChoose }) => {
    const { t } = useTranslation();
    const [chosenMode, setChosenMode] = useState(null);
    const canKeep = shiftCountIfKept > 0;

    const chooseMode = conflictMode => {
        setChosenMode(conflictMode);
        onClose();
    };

    const handleClosed = () => {
        setChosenMode(null);
        if (chosenMode) {
            onChoose(chosenMode);
        }
    };

    return (
        <ConfirmSheet
            isVisible={isVisible}
            title={t('patterns.conflict.title', { entryCount: formatNumber(entryCount) })}
            message={t('patterns.conflict.replaceMessage')}
            confirmLabel={t('patterns.conflict.replace')}
            alternative={
                canKeep && {
                    label: t('patterns.conflict.keep'),
                    onPress: () => chooseMode(CONFLICT_MODES.KEEP),
                }
            }
            onConfirm={() => chooseMode(CONFLICT_MODES.REPLACE)}
            onCancel={onClose}
            onClosed={handleClosed}
        >
            <AppText color="textSecondary">
                {canKeep
                    ? t('patterns.conflict.keepMessage', { count: shiftCountIfKept })
                    : t('patterns.conflict.noFreeDayMessage')}
            </AppText>
        </ConfirmSheet>
    );
};
