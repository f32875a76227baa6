import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { memo, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeferredConfirmSheet } from './DeferredConfirmSheet';

/**
 * Asks before the screen is left while `isDirty`. After a save or a delete, call allowLeaving() on its ref and
 * then navigate.
 */
export const DiscardGuard = memo(({ ref, isDirty }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isLeavingAllowed = useRef(false);
    const [blockedAction, setBlockedAction] = useState(null);
    const [isAsking, setIsAsking] = useState(false);

    useImperativeHandle(ref, () => ({
        allowLeaving: () => {
            isLeavingAllowed.current = true;
        },
    }));

    usePreventRemove(isDirty, ({ data }) => {
        if (isLeavingAllowed.current) {
            navigation.dispatch(data.action);
        } else {
            setBlockedAction(data.action);
            setIsAsking(true);
        }
    });

    return (
        <DeferredConfirmSheet
            isVisible={isAsking}
            isDestructive
            title={t('discard.title')}
            message={t('discard.message')}
            confirmLabel={t('discard.confirm')}
            cancelLabel={t('discard.cancel')}
            onClose={() => setIsAsking(false)}
            onConfirmed={() => navigation.dispatch(blockedAction)}
        />
    );
});
