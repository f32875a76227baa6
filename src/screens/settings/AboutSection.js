import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { version } from '../../../package.json';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { ROUTES } from '../../config/routes';

const LEGAL_TEXT_ICONS = {
    disclaimer: 'scale-balance',
    privacy: 'shield-lock-outline',
    terms: 'text-box-outline',
};

export const AboutSection = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <ListSection title={t('settings.sections.about')}>
            <ListRow
                icon="book-open-outline"
                title={t('settings.sources')}
                onPress={() => navigation.navigate(ROUTES.SOURCES)}
            />
            {Object.entries(LEGAL_TEXT_ICONS).map(([textId, icon]) => (
                <ListRow
                    key={textId}
                    icon={icon}
                    title={t(`legal.${textId}.title`)}
                    onPress={() => navigation.navigate(ROUTES.LEGAL_TEXT, { textId })}
                />
            ))}
            <ListRow accessible icon="information-outline" title={t('settings.version')} value={version} />
        </ListSection>
    );
};
