export const sumBy = (items, getNumber) => items.reduce((total, item) => total + getNumber(item), 0);

/** Returns a Map from key to the items that have it, in the order of `items`. */
export const groupBy = (items, getKey) => {
    const groups = new Map();
    for (const item of items) {
        const key = getKey(item);
        if (!groups.has(key)) {
            groups.set(key, []);
        }
        groups.get(key).push(item);
    }
    return groups;
};

export const buildRecord = (keys, getValue) => Object.fromEntries(keys.map(key => [key, getValue(key)]));

export const mapValues = (object, mapValue) =>
    Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value, key)]));

export const splitIntoChunks = (items, chunkSize) =>
    Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
        items.slice(index * chunkSize, (index + 1) * chunkSize),
    );
