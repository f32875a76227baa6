import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

/** Asks before an action. `alternative` is the props of a second choice, shown between confirm and cancel. */
export const ConfirmSheet = ({
    message,
    confirmLabel,
    cancelLabel,
    isDestructive,
    alternative,
    onConfirm,
    onCancel,
    children,
    ...sheetProps
}) => {
    const { t } = useTranslation();
    const footer = (
        <>
            <Button label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={onConfirm} />
            {alternative && <Button variant="tinted" {...alternative} />}
            <Button label={cancelLabel ?? t('actions.cancel')} variant="secondary" onPress={onCancel} />
        </>
    );
    return (
        <BottomSheet footer={footer} onClose={onCancel} {...sheetProps}>
            <AppText color="textSecondary">{message}</AppText>
            {children}
        </BottomSheet>
    );
};
