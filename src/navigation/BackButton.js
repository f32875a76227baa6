import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../components/IconButton';

export const BackButton = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return <IconButton icon="chevron-left" size={28} label={t('actions.back')} onPress={navigation.goBack} />;
};
