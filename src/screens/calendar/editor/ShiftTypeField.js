import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../components/ChipGroup';
import { Section } from '../../../components/Section';
import { ROUTES } from '../../../config/routes';
import { ShiftTypeChip } from '../ShiftTypeChip';

export const ShiftTypeField = memo(({ types, typeId, onSelect }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const action = {
        label: t('calendar.editor.editTypes'),
        onPress: () => navigation.navigate(ROUTES.SHIFT_TYPES),
    };
    return (
        <Section title={t('calendar.editor.type')} action={action}>
            <ChipGroup label={t('calendar.editor.type')}>
                {types.map(type => (
                    <ShiftTypeChip
                        key={type.id}
                        type={type}
                        isSelected={type.id === typeId}
                        onSelect={onSelect}
                    />
                ))}
            </ChipGroup>
        </Section>
    );
});
