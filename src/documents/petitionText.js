import { joinSegments } from '../domain/petitions/placeholders';

/** Returns a composed petition as plain text, for the clipboard and the share sheet. */
export const buildPetitionText = petition => {
    const blocks = [
        [petition.date],
        [petition.addressee],
        [petition.subject],
        ...petition.paragraphs.map(paragraph => [paragraph]),
        // The petitioner signs on the right of the page, which is last in `signatures` but first in reading order.
        ...petition.signatures
            .map(({ statement, name, title }) => [statement, name, title].filter(Boolean))
            .reverse(),
        petition.contactLines,
        petition.attachmentLines,
    ];
    return blocks
        .filter(lines => lines.length > 0)
        .map(lines => lines.map(joinSegments).join('\n'))
        .join('\n\n');
};
