import { useTranslation } from 'react-i18next';
import { ListSection } from '../../components/ListSection';
import { useToday } from '../../context/TodayContext';
import holidays from '../../data/holidays.json';
import { formatDateRange, formatDayAndMonth } from '../../utils/dateFormat';
import { addDays, getYear } from '../../utils/dates';
import { CitedLines } from './CitedLines';

export const HolidaySections = () => {
    const { t } = useTranslation();
    const year = getYear(useToday());
    const formatEve = date => t('sources.holidays.eve', { date: formatDayAndMonth(addDays(date, -1)) });

    const fixedLines = holidays.fixed.map(({ key, monthDay, hasEve }) => ({
        key,
        label: t(`holidays.${key}`),
        detail: hasEve && formatEve(`${year}-${monthDay}`),
        value: formatDayAndMonth(`${year}-${monthDay}`),
        evidence: 'statute',
        source: 'law2429',
    }));
    const religiousLines = holidays.religious.map(({ key, startDate, endDate }) => ({
        key: startDate,
        label: t(`holidays.${key}`),
        detail: formatEve(startDate),
        value: formatDateRange(startDate, endDate),
        evidence: 'multipleSources',
        source: 'diyanetCalendar',
    }));

    return (
        <>
            <ListSection title={t('sources.holidays.fixed')} note={t('sources.holidays.fixedNote')}>
                <CitedLines lines={fixedLines} />
            </ListSection>
            <ListSection title={t('sources.holidays.religious')}>
                <CitedLines lines={religiousLines} />
            </ListSection>
        </>
    );
};
