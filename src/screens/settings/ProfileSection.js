import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { OptionSheet } from '../../components/OptionSheet';
import { ROUTES } from '../../config/routes';
import { PROFESSION_ICONS } from '../../config/tools';
import { useSettings } from '../../context/SettingsContext';
import { useShowToast } from '../../context/ToastContext';
import { PROFESSIONS } from '../../domain/profile';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';

export const ProfileSection = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { fullName, title, profession } = useSettings();
    const updateSettings = useUpdateSettings();
    const showToast = useShowToast();
    const [isChoosingProfession, setIsChoosingProfession] = useState(false);

    const changeProfession = async selectedProfession => {
        if (selectedProfession === profession) {
            return;
        }
        const { isSuccess } = await updateSettings({ profession: selectedProfession });
        if (isSuccess) {
            showToast({ message: t('settings.profession.changed') });
        }
    };

    return (
        <>
            <ListSection title={t('settings.sections.profile')}>
                <ListRow
                    icon="account-outline"
                    title={t('profile.title')}
                    subtitle={[fullName, title].filter(Boolean).join(' · ') || t('settings.emptyProfile')}
                    subtitleLineCount={2}
                    onPress={() => navigation.navigate(ROUTES.PROFILE)}
                />
                <ListRow
                    icon={PROFESSION_ICONS[profession]}
                    title={t('settings.profession.title')}
                    subtitle={t(`professions.${profession}.name`)}
                    onPress={() => setIsChoosingProfession(true)}
                />
            </ListSection>
            <OptionSheet
                isVisible={isChoosingProfession}
                title={t('settings.profession.title')}
                subtitle={t('settings.profession.hint')}
                value={profession}
                options={PROFESSIONS.map(value => ({
                    value,
                    icon: PROFESSION_ICONS[value],
                    label: t(`professions.${value}.name`),
                    description: t(`professions.${value}.summary`),
                }))}
                onSelect={changeProfession}
                onClose={() => setIsChoosingProfession(false)}
            />
        </>
    );
};
