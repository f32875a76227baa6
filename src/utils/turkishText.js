// Turkish casing that does not depend on the engine's locale data: i pairs with İ, and ı with I.

const ASCII_LETTERS = { ç: 'c', ğ: 'g', ı: 'i', ö: 'o', ş: 's', ü: 'u', â: 'a', î: 'i', û: 'u' };

export const toTurkishUpperCase = text => text.replace(/i/g, 'İ').toUpperCase();

export const toTurkishLowerCase = text => text.replace(/İ/g, 'i').replace(/I/g, 'ı').toLowerCase();

/** Lower-cases text and replaces Turkish letters with ASCII ones, for search and for file names. */
export const foldTurkishText = text =>
    toTurkishLowerCase(text.normalize('NFC')).replace(/[çğıöşüâîû]/g, letter => ASCII_LETTERS[letter]);
