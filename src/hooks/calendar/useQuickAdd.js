import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { getTypeDefaults } from '../../domain/shifts/shiftTypes';
import { useDeleteShiftEntries, useSaveShiftEntries } from './useShiftMutations';

/**
 * Quick add is active while `type` is set. toggleDate adds an entry of that type, or removes the one that it
 * added to that date; it never removes any other entry. Each call writes at once.
 */
export const useQuickAdd = () => {
    const { createId } = useServices();
    const saveEntries = useSaveShiftEntries();
    const deleteEntries = useDeleteShiftEntries();
    const [type, setType] = useState(null);
    const [addedEntries, setAddedEntries] = useState([]);
    // Updated before each write, so a tap that arrives before the previous write ends already sees its effect.
    const expectedEntries = useRef([]);

    const trackEntry = entry => {
        expectedEntries.current = [...expectedEntries.current, entry];
    };

    const untrackEntry = entry => {
        expectedEntries.current = expectedEntries.current.filter(other => other !== entry);
    };

    const addEntry = async entry => {
        trackEntry(entry);
        const { isSuccess } = await saveEntries([entry]);
        if (!isSuccess) {
            untrackEntry(entry);
        }
    };

    const removeEntry = async entry => {
        untrackEntry(entry);
        const { isSuccess } = await deleteEntries([entry]);
        if (!isSuccess) {
            trackEntry(entry);
        }
    };

    const toggleDate = async date => {
        const addedEntry = expectedEntries.current.find(
            entry => entry.date === date && entry.typeId === type.id,
        );
        if (addedEntry) {
            await removeEntry(addedEntry);
        } else {
            await addEntry({ id: createId(), date, ...getTypeDefaults(type) });
        }
        setAddedEntries(expectedEntries.current);
    };

    const finish = useCallback(() => {
        expectedEntries.current = [];
        setAddedEntries([]);
        setType(null);
    }, []);

    // Other screens can change the added entries and the types, so leaving the screen finishes quick add.
    useFocusEffect(useCallback(() => finish, [finish]));

    return { isActive: type !== null, type, addedEntries, selectType: setType, toggleDate, finish };
};
