import initSqlJs from 'sql.js';
import { v4 as createId } from 'uuid';
import { createFakeBilling } from '../FakeBilling';
import {
    createAdjustableClock,
    createMemoryClipboard,
    createMemoryFileServices,
} from '../standIns/memoryServices';
import { createSqlJsDatabase } from '../standIns/sqlJsDatabase';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserPdfViewer } from './BrowserPdfViewer';

export const NOW_STORAGE_KEY = 'preview.now';
const DATABASE_STORAGE_KEY = 'preview.database';
const BILLING_STORAGE_KEY = 'preview.billing';
const FLAG_PREFIX = 'flag.';

const createDatabase = async isPersistent => {
    const SQL = await initSqlJs({ locateFile: () => 'sql-wasm.wasm' });
    if (!isPersistent) {
        return createSqlJsDatabase(SQL);
    }
    const storedFile = localStorage.getItem(DATABASE_STORAGE_KEY);
    const database = createSqlJsDatabase(SQL, {
        bytes: storedFile && Uint8Array.from(atob(storedFile), character => character.charCodeAt(0)),
        onCommit: () => {
            const binaryText = Array.from(database.exportBytes(), byte => String.fromCharCode(byte)).join('');
            localStorage.setItem(DATABASE_STORAGE_KEY, btoa(binaryText));
        },
    });
    return database;
};

const flagStorage = {
    getItem: async key => localStorage.getItem(FLAG_PREFIX + key),
    setItem: async (key, value) => localStorage.setItem(FLAG_PREFIX + key, value),
    removeItem: async key => localStorage.removeItem(FLAG_PREFIX + key),
    clear: async () =>
        Object.keys(localStorage)
            .filter(key => key.startsWith(FLAG_PREFIX))
            .forEach(key => localStorage.removeItem(key)),
};

const pickFile = () =>
    new Promise(resolve => {
        const input = Object.assign(document.createElement('input'), { type: 'file' });
        input.oncancel = () => resolve(null);
        input.onchange = () => {
            const [file] = input.files;
            resolve({ byteCount: file.size, readText: () => file.text() });
        };
        input.click();
    });

// The dev panel lists what the app copies and shares.
const reportOutput = output => window.parent.postMessage({ output }, window.location.origin);

export const createBrowserServices = async ({ isPersistent }) => {
    const clock = createAdjustableClock(localStorage.getItem(NOW_STORAGE_KEY));
    const clipboard = createMemoryClipboard();
    const fileServices = createMemoryFileServices({ onShare: reportOutput });
    return {
        ...fileServices,
        fileSystem: { ...fileServices.fileSystem, pickFile },
        database: await createDatabase(isPersistent),
        flagStorage,
        billing: createFakeBilling({
            clock,
            initialState: JSON.parse(localStorage.getItem(BILLING_STORAGE_KEY)),
            onStateChange: state => localStorage.setItem(BILLING_STORAGE_KEY, JSON.stringify(state)),
        }),
        clock,
        createId: () => createId(),
        clipboard: {
            ...clipboard,
            copyText: text => {
                clipboard.copyText(text);
                reportOutput({ text });
            },
        },
        DateTimePicker: BrowserDateTimePicker,
        PdfViewer: BrowserPdfViewer,
    };
};
