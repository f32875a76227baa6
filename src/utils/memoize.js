/** Caches the results of a pure function of one primitive. Nothing is evicted, so its inputs must be few. */
export const memoize = computeValue => {
    const cache = new Map();
    return key => {
        if (!cache.has(key)) {
            cache.set(key, computeValue(key));
        }
        return cache.get(key);
    };
};
