const DIGIT_RUN = /\d(?:[^\S\r\n]?\d)*/g;
const NATIONAL_ID = /^[1-9]\d{10}$/;

/**
 * Detects 11 digits that do not start with 0, ignoring single spaces between them. There is no checksum, so a
 * mistyped ID is caught too. Each unbroken group is also tested, so an ID next to another number is caught.
 */
export const containsNationalId = text =>
    (text.match(DIGIT_RUN) ?? []).some(run => {
        const groups = run.split(/\s/);
        return [groups.join(''), ...groups].some(digits => NATIONAL_ID.test(digits));
    });

/** Guards a write path. `texts` are user-typed values, never ids; entries that are not strings are skipped. */
export const assertNoNationalId = texts => {
    if (texts.some(text => typeof text === 'string' && containsNationalId(text))) {
        throw new Error('texts contains a national ID number, which must not be stored');
    }
};
