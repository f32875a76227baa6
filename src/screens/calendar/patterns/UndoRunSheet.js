import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { InlineAlert } from '../../../components/InlineAlert';
import { formatDateRange } from '../../../utils/dateFormat';

/** Asks before undoing `run`. With blockingRun, it names the run that must be undone first. */
export const UndoRunSheet = ({ isVisible, run, blockingRun, onUndo, onClose }) => {
    const { t } = useTranslation();
    const sheetProps = {
        isVisible,
        title: t(`patterns.names.${run.patternKey}`),
        subtitle: formatDateRange(run.startDate, run.endDate),
    };

    if (blockingRun) {
        return (
            <BottomSheet
                {...sheetProps}
                footer={<Button variant="secondary" label={t('actions.done')} onPress={onClose} />}
                onClose={onClose}
            >
                <InlineAlert
                    title={t('patterns.runs.blockedTitle')}
                    message={t('patterns.runs.blockedMessage', {
                        name: t(`patterns.names.${blockingRun.patternKey}`),
                        range: formatDateRange(blockingRun.startDate, blockingRun.endDate),
                    })}
                />
            </BottomSheet>
        );
    }

    const sentences = [
        t(run.entryCount > 0 ? 'patterns.runs.removeMessage' : 'patterns.runs.noEntryMessage', {
            count: run.entryCount,
        }),
        run.replacedCount > 0 && t('patterns.runs.restoreMessage', { count: run.replacedCount }),
        t('patterns.runs.keepEditedMessage'),
    ];
    return (
        <ConfirmSheet
            {...sheetProps}
            isDestructive
            message={sentences.filter(Boolean).join(' ')}
            confirmLabel={t('patterns.runs.undo')}
            onConfirm={onUndo}
            onCancel={onClose}
        >
            {run.replacedOnLeaveCount > 0 && (
                <InlineAlert
                    icon="beach"
                    message={t('patterns.runs.onLeaveMessage', { count: run.replacedOnLeaveCount })}
                />
            )}
        </ConfirmSheet>
    );
};
