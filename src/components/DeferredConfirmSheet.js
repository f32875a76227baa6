import { useRef } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

/**
 * A ConfirmSheet for an action that leaves the screen or opens a system dialog, which iOS cannot do under a modal.
 * Either answer calls onClose; after a confirmation, onConfirmed follows once the sheet has closed.
 */
export const DeferredConfirmSheet = ({ onClose, onConfirmed, ...sheetProps }) => {
    const isConfirmed = useRef(false);

    const closeSheet = hasConfirmed => {
        isConfirmed.current = hasConfirmed;
        onClose();
    };

    return (
        <ConfirmSheet
            onConfirm={() => closeSheet(true)}
            onCancel={() => closeSheet(false)}
            onClosed={() => isConfirmed.current && onConfirmed()}
            {...sheetProps}
        />
    );
};
