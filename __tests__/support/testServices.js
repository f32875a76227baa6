import { randomUUID } from 'node:crypto';
import { Text, TextInput } from 'react-native';
import { createFakeBilling } from '../../dev/FakeBilling';
import {
    createAdjustableClock,
    createMemoryClipboard,
    createMemoryFileServices,
    createMemoryFlagStorage,
} from '../../dev/standIns/memoryServices';
import { createEmptyDatabase } from './testDatabase';

const DateTimePicker = ({ isVisible, value, onConfirm }) =>
    isVisible && <TextInput testID="date-time-picker" value={value} onChangeText={onConfirm} />;

const PdfViewer = ({ filePath }) => <Text testID="pdf-viewer">{filePath}</Text>;

/** Returns the services of a fresh install, at 09:00 on `today`. */
export const createTestServices = async ({ today = '2026-10-14' } = {}) => {
    const clock = createAdjustableClock(`${today}T09:00`);
    return {
        ...createMemoryFileServices(),
        database: await createEmptyDatabase(),
        flagStorage: createMemoryFlagStorage(),
        billing: createFakeBilling({ clock }),
        clock,
        createId: randomUUID,
        clipboard: createMemoryClipboard(),
        DateTimePicker,
        PdfViewer,
    };
};
