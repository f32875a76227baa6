import { useDeferredAction } from '../hooks/useDeferredAction';
import { ConfirmSheet } from './ConfirmSheet';

/**
 * A ConfirmSheet for an action that leaves the screen or opens a system dialog. Either answer calls onClose; after a
 * confirmation, onConfirmed follows once the sheet has closed.
 */
export const DeferredConfirmSheet = ({ onClose, onConfirmed, ...sheetProps }) => {
    const { deferAction, runDeferredAction } = useDeferredAction();

    const handleConfirm = () => {
        deferAction(onConfirmed);
        onClose();
    };

    return (
        <ConfirmSheet
            onConfirm={handleConfirm}
            onCancel={onClose}
            onClosed={runDeferredAction}
            {...sheetProps}
        />
    );
};
