import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { InlineAlert } from '../../components/InlineAlert';
import { ListSection } from '../../components/ListSection';
import { MetricPanel } from '../../components/MetricPanel';
import { Section } from '../../components/Section';
import { ROUTES } from '../../config/routes';
import { useSettings } from '../../context/SettingsContext';
import { isReferenceValue } from '../../domain/pay/dutyPay';
import { getPayProfile } from '../../domain/profile';
import { useShiftMonth } from '../../hooks/calendar/useShiftMonth';
import { formatMinutes, formatMoney } from '../../utils/numberFormat';
import { SectionError } from './SectionError';

const METRIC_CATEGORIES = ['duty', 'shift', 'onCall', 'schoolDuty'];
// These show even with no hours; any other category shows once it has some.
const PINNED_CATEGORIES = {
    teacher: ['schoolDuty'],
    health: ['duty', 'onCall'],
    police: ['shift'],
    admin: ['duty'],
};
const NO_VALUE = '–';

export const MonthSection = ({ month }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const settings = useSettings();
    const shiftMonth = useShiftMonth(month);
    const summary = shiftMonth.data?.summary;
    const isReference = isReferenceValue(getPayProfile(settings).titleGroup);
    const openCalendar = () => navigation.navigate(ROUTES.CALENDAR, { month });

    if (shiftMonth.isError) {
        return (
            <ListSection title={t('home.month.title')}>
                <SectionError query={shiftMonth} />
            </ListSection>
        );
    }

    const hourMetrics = METRIC_CATEGORIES.filter(
        category =>
            PINNED_CATEGORIES[settings.profession].includes(category) ||
            summary?.minutesByCountsAs[category] > 0,
    ).map(category => ({
        label: t(`home.month.categories.${category}`),
        value: summary ? formatMinutes(summary.minutesByCountsAs[category], { isShort: true }) : NO_VALUE,
    }));
    const payMetric = {
        label: t(isReference ? 'home.month.referenceValue' : 'home.month.estimatedNet'),
        value: summary?.pay ? formatMoney(summary.pay.netKurus) : NO_VALUE,
    };

    // Police shifts are ordinary working time, so a month of them has no figure to show.
    const isPayShown = !isReference || summary?.hasPayableHours;
    const entryCountMetric = { label: t('home.month.entryCount'), value: summary?.entryCount ?? NO_VALUE };
    const emptyNote = summary?.entryCount === 0 && t('home.month.emptyNote');
    const referenceNote = isReference && isPayShown && t('home.month.referenceNote');

    return (
        <Section
            title={t('home.month.title')}
            action={{ label: t('home.month.openCalendar'), onPress: openCalendar }}
            note={emptyNote || referenceNote}
        >
            <MetricPanel metrics={[...hourMetrics, isPayShown ? payMetric : entryCountMetric]} />
            {summary?.missingPayReason === 'workScheduleUnknown' && (
                <InlineAlert
                    tone="accent"
                    icon="help-circle-outline"
                    message={t('home.month.workScheduleUnknown')}
                    onPress={openCalendar}
                />
            )}
        </Section>
    );
};
