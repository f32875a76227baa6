import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineAlert } from '../../components/InlineAlert';
import { useSettings } from '../../context/SettingsContext';

/** The entitlement behind a template and the documents that usually go with it. */
export const TemplateNote = memo(({ template }) => {
    const { t } = useTranslation();
    const { isContractStaff } = useSettings();
    const { note, usualAttachments } = template;
    const lines = [
        note,
        usualAttachments.length > 0
            ? t('petitions.usualAttachments', { names: usualAttachments.join(', ') })
            : t('petitions.noAttachments'),
        isContractStaff && t('petitions.contractStaffNote'),
    ];
    return <InlineAlert tone="neutral" icon="scale-balance" message={lines.filter(Boolean).join('\n')} />;
});
