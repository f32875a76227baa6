// The bundled petition templates. docs/petitions.md describes their format.
import common from '../../data/petitions/common.json';
import duty from '../../data/petitions/duty.json';
import leave from '../../data/petitions/leave.json';
import parenthood from '../../data/petitions/parenthood.json';
import personnel from '../../data/petitions/personnel.json';
import transfer from '../../data/petitions/transfer.json';
import { foldTurkishText } from '../../utils/turkishText';

const addFields = (section, fields) => fields.map(field => ({ ...field, section }));

/** Adds the fields and the text that every petition has. The result lists its fields in form order. */
const addCommonParts = template => ({
    ...template,
    fields: [
        ...addFields(
            'request',
            template.fields.filter(field => !field.profileKey),
        ),
        ...addFields('petitioner', [
            ...common.petitionerFields,
            ...template.fields.filter(field => field.profileKey),
        ]),
        ...addFields('document', [
            ...common.documentFields,
            {
                ...common.attachmentsField,
                suggestions: template.usualAttachments,
                defaultValue: template.defaultAttachments?.join('\n'),
            },
        ]),
    ],
    date: common.date,
    addressee: common.addressee,
    body: `${common.opening} ${template.body}\n${common.closing}`,
    signatures: [template.secondSignature, common.signature].filter(Boolean),
    contact: common.contact,
});

const TOPICS = [leave, duty, parenthood, transfer, personnel].map(({ title, templates }) => ({
    title,
    templates: templates.map(addCommonParts),
}));

export const TEMPLATES = TOPICS.flatMap(topic => topic.templates);

export const TEMPLATE_IDS = TEMPLATES.map(template => template.id);

export const getTemplate = templateId => TEMPLATES.find(template => template.id === templateId);

/** Returns the topics, each { title, templates }, with only the templates that contain every word of `query`. */
export const searchTopics = query => {
    const words = foldTurkishText(query).split(/\s+/);
    const isMatch = ({ title, shortTitle, summary, keywords }) => {
        const searchText = foldTurkishText([title, shortTitle, summary, keywords].join(' '));
        return words.every(word => searchText.includes(word));
    };
    return TOPICS.map(topic => ({ ...topic, templates: topic.templates.filter(isMatch) })).filter(
        topic => topic.templates.length > 0,
    );
};
