// Template text has {key} placeholders and [optional clauses]. Only the template is parsed, so braces and
// brackets in a user's value print as typed.
const OPTIONAL_CLAUSE = /\[([^\]]*)\]/g;
const PLACEHOLDER = /\{(\w+)\}/g;
const SENTENCE_END = /[.!?…]$/;

export const listPlaceholderKeys = text => Array.from(text.matchAll(PLACEHOLDER), match => match[1]);

const resolveOptionalClauses = (text, segmentsByKey) =>
    text.replace(OPTIONAL_CLAUSE, (_match, clause) =>
        listPlaceholderKeys(clause).every(key => segmentsByKey[key]) ? clause : '',
    );

// A value that ends its own sentence replaces the full stop that follows its placeholder.
const buildLiteralSegment = (text, precedingSegment) => ({
    text: precedingSegment && SENTENCE_END.test(precedingSegment.text) ? text.replace(/^\./, '') : text,
});

/**
 * Fills one line of template text and returns its segments, each with a `text`. `segmentsByKey` has a segment for
 * each field, or null for an empty optional field, whose clause is dropped.
 */
export const fillLine = (line, segmentsByKey) =>
    resolveOptionalClauses(line, segmentsByKey)
        // Splitting on a pattern with a group puts literals at even indexes and keys at odd ones.
        .split(PLACEHOLDER)
        .map((part, index, parts) =>
            index % 2 === 1
                ? segmentsByKey[part]
                : buildLiteralSegment(part, index > 0 ? segmentsByKey[parts[index - 1]] : null),
        )
        .filter(segment => segment.text !== '');

/** Fills each line of `text`, and drops those that end up empty. */
export const fillLines = (text, segmentsByKey) =>
    text
        .split('\n')
        .map(line => fillLine(line, segmentsByKey))
        .filter(segments => segments.length > 0);

export const joinSegments = segments => segments.map(segment => segment.text).join('');
