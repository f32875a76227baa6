// In-memory stand-ins that the preview and the tests share. Each exposes what it received, for inspection.

export const createMemoryFlagStorage = () => {
    const items = new Map();
    return {
        getItem: async key => items.get(key) ?? null,
        setItem: async (key, value) => {
            items.set(key, value);
        },
        removeItem: async key => {
            items.delete(key);
        },
        clear: async () => items.clear(),
    };
};

/** A clock that shows the real time until setNow fixes it to a local date and time, such as '2026-10-14T09:00'. */
export const createAdjustableClock = initialDateTime => {
    let fixedDateTime = initialDateTime;
    return {
        now: () => (fixedDateTime ? new Date(fixedDateTime) : new Date()),
        setNow: dateTime => {
            fixedDateTime = dateTime;
        },
    };
};

export const createMemoryClipboard = () => {
    const copiedTexts = [];
    return {
        copiedTexts,
        copyText: text => {
            copiedTexts.push(text);
        },
    };
};

/** Returns fileSystem, pdfGenerator and shareService over one file map. A "PDF" file holds its source HTML. */
export const createMemoryFileServices = ({ onShare } = {}) => {
    const files = new Map();
    const sharedItems = [];

    const writeExportFile = async (fileName, text) => {
        const filePath = `/exports/${fileName}`;
        files.set(filePath, text);
        return filePath;
    };

    const shareItem = async item => {
        sharedItems.push(item);
        onShare?.(item);
        return { isShared: true };
    };

    return {
        fileSystem: {
            files,
            writeExportFile,
            clearExportFiles: async () => files.clear(),
            pickFile: async () => null,
        },
        pdfGenerator: {
            createPdf: async ({ html, fileName }) => ({
                filePath: await writeExportFile(`${fileName}.pdf`, html),
            }),
        },
        shareService: {
            sharedItems,
            shareText: ({ text }) => shareItem({ text }),
            shareFile: ({ filePath, mimeType }) =>
                shareItem({ filePath, mimeType, text: files.get(filePath) }),
        },
    };
};
