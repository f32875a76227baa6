import { translate } from '../../locales/i18n';
import { mapValues } from '../../utils/collections';
import { listAttachments } from './attachments';
import { formatFieldValue } from './fields';
import { fillLine, fillLines } from './placeholders';

const DOTTED_LINE = '...................';

const buildFieldSegment = (field, value, error) => {
    if (error) {
        return { text: DOTTED_LINE, blankLabel: field.label };
    }
    return value === null ? null : { text: formatFieldValue(field, value) };
};

const composeAttachments = segment => {
    const names = segment ? listAttachments(segment.text) : [];
    if (names.length === 0) {
        return [];
    }
    if (names.length === 1) {
        return [[{ text: `${translate('petitions.page.attachment')} ` }, { ...segment, text: names[0] }]];
    }
    const lines = [
        translate('petitions.page.attachments'),
        ...names.map((name, index) => `${index + 1}. ${name}`),
    ];
    return lines.map(text => [{ text }]);
};

/**
 * Fills `template` with the result of readInputs. The preview, the plain text and the PDF all render this result.
 *
 * Each line is a list of segments { text, blankLabel }. A field with an error, such as a missing value or a
 * national ID, becomes a dotted line whose blankLabel names the field; its input is never included.
 */
export const composePetition = (template, { values, errors }) => {
    const segmentsByKey = Object.fromEntries(
        template.fields.map(field => [
            field.key,
            buildFieldSegment(field, values[field.key], errors[field.key]),
        ]),
    );
    const fillText = text => fillLine(text, segmentsByKey);
    return {
        date: fillText(template.date),
        addressee: fillText(template.addressee),
        subject: [{ text: `${translate('petitions.page.subject')} ${template.subject}` }],
        paragraphs: fillLines(template.body, segmentsByKey),
        signatures: template.signatures.map(signature => mapValues(signature, fillText)),
        contactLines: fillLines(template.contact, segmentsByKey),
        attachmentLines: composeAttachments(segmentsByKey.attachments),
    };
};
