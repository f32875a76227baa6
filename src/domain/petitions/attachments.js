import { splitLines } from './fields';

const BULLET = /^[-•*]\s*/;
// A digit after the marker makes it part of a date or a number, as in '1.10.2026'.
const LIST_NUMBER = /^(\d{1,2})[.)-](?!\d)\s*/;
// A Turkish ordinal, as in '1. dönem', is followed by a lowercase word.
const ORDINAL = /^\d+\.\s*[a-zçğıöşü]/;

const hasOwnNumber = (line, index) => Number(line.match(LIST_NUMBER)?.[1]) === index + 1;

/** Returns one attachment per line, without any list number or bullet that the user typed before it. */
export const listAttachments = text => {
    const lines = splitLines(text);
    const isNumberedList = lines.length > 1 && lines.every(hasOwnNumber);
    return lines
        .map(line => (!isNumberedList && ORDINAL.test(line) ? line : line.replace(LIST_NUMBER, '')))
        .map(line => line.replace(BULLET, ''))
        .filter(Boolean);
};
