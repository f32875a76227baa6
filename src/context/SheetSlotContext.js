// iOS presents one modal per parent and silently drops one that opens while another is closing. Sibling sheets
// therefore share a slot: a sheet waits for it and frees it after closing. A sheet's children get their own slot.
import { createContext, useCallback, useContext, useEffect, useId, useMemo, useState } from 'react';

const SheetSlotContext = createContext(null);

export const SheetSlotProvider = ({ children }) => {
    const [ownerId, setOwnerId] = useState(null);
    const slot = useMemo(() => ({ ownerId, setOwnerId }), [ownerId]);
    return <SheetSlotContext value={slot}>{children}</SheetSlotContext>;
};

/** Takes the slot once it is free and `isRequested` is true, and holds it until releaseSlot or unmount. */
export const useSheetSlot = isRequested => {
    const id = useId();
    const { ownerId, setOwnerId } = useContext(SheetSlotContext);

    useEffect(() => {
        if (isRequested && ownerId === null) {
            setOwnerId(currentId => currentId ?? id);
        }
    }, [id, isRequested, ownerId, setOwnerId]);

    const releaseSlot = useCallback(
        () => setOwnerId(currentId => (currentId === id ? null : currentId)),
        [id, setOwnerId],
    );

    useEffect(() => releaseSlot, [releaseSlot]);

    return { hasSlot: ownerId === id, releaseSlot };
};
