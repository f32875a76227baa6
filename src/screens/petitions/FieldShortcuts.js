import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { Icon } from '../../components/Icon';
import { useSettings } from '../../context/SettingsContext';
import { listAttachments } from '../../domain/petitions/attachments';
import { translate } from '../../locales/i18n';

/** Returns the shortcuts that apply to the field's current text, each { label, icon, nextInput }. */
const listShortcuts = ({ field, text, isOverridden, profileAddress }) => {
    const { format, suggestions = [] } = field;
    if (isOverridden) {
        return [{ label: translate('petitions.deriveAgain'), icon: 'restore', nextInput: null }];
    }
    if (format === 'list') {
        const names = listAttachments(text);
        return suggestions
            .filter(name => !names.includes(name))
            .map(name => ({
                label: name,
                icon: 'plus',
                nextInput: `${text}\n${name}`.trim().replace(/\n+/g, '\n'),
            }));
    }
    if (text !== '') {
        return [];
    }
    if (format === 'address' && profileAddress) {
        return [
            {
                label: translate('petitions.useProfileAddress'),
                icon: 'home-outline',
                nextInput: profileAddress,
            },
        ];
    }
    return suggestions.map(suggestion => ({ label: suggestion, nextInput: suggestion }));
};

/** Chips that fill a field with one tap. */
export const FieldShortcuts = ({ field, input, isOverridden, onChange }) => {
    const { address } = useSettings();
    const shortcuts = listShortcuts({ field, text: input ?? '', isOverridden, profileAddress: address });
    if (shortcuts.length === 0) {
        return null;
    }
    return (
        <ChipGroup>
            {shortcuts.map(({ label, icon, nextInput }) => (
                <Chip
                    key={label}
                    label={label}
                    aria-label={label}
                    leading={icon && <Icon name={icon} size={18} color="accent" />}
                    onPress={() => onChange(nextInput)}
                />
            ))}
        </ChipGroup>
    );
};
