import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { ROUTES } from '../../config/routes';
import { useSettings } from '../../context/SettingsContext';
import { getHomeTools } from '../../domain/tools';
import { HomeBar } from './HomeBar';
import { ToolGrid } from './ToolGrid';

export const HomeScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const { profession } = useSettings();
    return (
        <ScreenLayout header={<HomeBar />}>
            <Section
                title={t('home.yourTools')}
                action={{ label: t('home.allTools'), onPress: () => navigation.navigate(ROUTES.ALL_TOOLS) }}
            >
                <ToolGrid tools={getHomeTools(profession)} />
            </Section>
            <ListSection>
                <ListRow
                    icon="bookmark-outline"
                    title={t('home.savedCalculations')}
                    onPress={() => navigation.navigate(ROUTES.SAVED_CALCULATIONS)}
                />
            </ListSection>
        </ScreenLayout>
    );
};
