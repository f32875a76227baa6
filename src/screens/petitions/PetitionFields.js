import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { useSettings } from '../../context/SettingsContext';
import { getChangedProfileValues } from '../../domain/petitions/inputs';
import { useStableCallback } from '../../hooks/useStableCallback';
import { PetitionField } from './PetitionField';
import { SaveToProfileOffer } from './SaveToProfileOffer';
import { TemplateNote } from './TemplateNote';

export const PetitionFields = ({ template, form }) => {
    const { t } = useTranslation();
    const profileChanges = getChangedProfileValues(template, form.values, useSettings());
    const getProfileChanges = useStableCallback(() => profileChanges);

    const renderFields = section =>
        template.fields
            .filter(field => field.section === section)
            .map(field => <PetitionField key={field.key} {...form.getFieldProps(field)} />);

    return (
        <>
            <TemplateNote template={template} />
            <Section title={t('petitions.sections.request')}>
                <Card isPadded>{renderFields('request')}</Card>
            </Section>
            <Section title={t('petitions.sections.petitioner')} note={t('petitions.nationalIdNote')}>
                <Card isPadded>
                    {renderFields('petitioner')}
                    {Object.keys(profileChanges).length > 0 && (
                        <SaveToProfileOffer getChanges={getProfileChanges} />
                    )}
                </Card>
            </Section>
            <Section title={t('petitions.sections.document')}>
                <Card isPadded>{renderFields('document')}</Card>
            </Section>
        </>
    );
};
