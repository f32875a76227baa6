import { useTranslation } from 'react-i18next';
import { ListSection } from '../../components/ListSection';
import { OutdatedBanner } from '../../components/pay/OutdatedBanner';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { ROUTES } from '../../config/routes';
import { useSettings } from '../../context/SettingsContext';
import { useToday } from '../../context/TodayContext';
import { getHomeTools } from '../../domain/tools';
import { usePreloadTabs } from '../../hooks/home/usePreloadTabs';
import { useToolDetails } from '../../hooks/home/useToolDetails';
import { getMonth } from '../../utils/dates';
import { Greeting } from './Greeting';
import { HomeBar } from './HomeBar';
import { LatestSalaryRow } from './LatestSalaryRow';
import { MonthSection } from './MonthSection';
import { SavedCalculationsRow } from './SavedCalculationsRow';
import { ToolGrid } from './ToolGrid';

export const HomeScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const { profession } = useSettings();
    const month = getMonth(useToday());
    const toolDetails = useToolDetails();
    usePreloadTabs();
    const buildLink = (labelKey, route) => ({
        label: t(labelKey),
        onPress: () => navigation.navigate(route),
    });

    return (
        <ScreenLayout header={<HomeBar />}>
            <Greeting />
            <OutdatedBanner month={month} />
            <MonthSection month={month} />
            <Section title={t('home.yourTools')} action={buildLink('home.allTools', ROUTES.ALL_TOOLS)}>
                <ToolGrid tools={getHomeTools(profession)} details={toolDetails} />
            </Section>
            <ListSection
                title={t('home.salary.title')}
                action={buildLink('home.salary.openList', ROUTES.SALARY)}
            >
                <LatestSalaryRow />
                <SavedCalculationsRow />
            </ListSection>
        </ScreenLayout>
    );
};
