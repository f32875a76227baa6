import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { CONFLICT_MODES } from '../../../domain/patterns/patternPlan';
import { formatNumber } from '../../../utils/numberFormat';

/** Asks what to do with the entryCount entries in a pattern's range. onChoose receives a CONFLICT_MODES value. */
export const ConflictSheet = ({ entryCount, shiftCountIfKept, onChoose, ...sheetProps }) => {
    const { t } = useTranslation();
    const canKeep = shiftCountIfKept > 0;

    return (
        <ConfirmSheet
            title={t('patterns.conflict.title', { entryCount: formatNumber(entryCount) })}
            message={t('patterns.conflict.replaceMessage')}
            confirmLabel={t('patterns.conflict.replace')}
            alternative={
                canKeep && {
                    label: t('patterns.conflict.keep'),
                    onPress: () => onChoose(CONFLICT_MODES.KEEP),
                }
            }
            onConfirm={() => onChoose(CONFLICT_MODES.REPLACE)}
            {...sheetProps}
        >
            <AppText color="textSecondary">
                {canKeep
                    ? t('patterns.conflict.keepMessage', { count: shiftCountIfKept })
                    : t('patterns.conflict.noFreeDayMessage')}
            </AppText>
        </ConfirmSheet>
    );
};
