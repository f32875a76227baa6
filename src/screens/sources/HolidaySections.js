import { useTranslation } from 'react-i18next';
import { AmountGroup } from '../../components/AmountGroup';
import { AmountLine } from '../../components/AmountLine';
import { ListSection } from '../../components/ListSection';
import { useToday } from '../../context/TodayContext';
import holidays from '../../data/holidays.json';
import sources from '../../data/sources.json';
import { formatDateRange, formatDayAndMonth } from '../../utils/dateFormat';
import { addDays, getYear } from '../../utils/dates';
import { SourceRow } from './SourceRow';

export const HolidaySections = () => {
    const { t } = useTranslation();
    const year = getYear(useToday());
    const formatEve = date => t('sources.holidays.eve', { date: formatDayAndMonth(addDays(date, -1)) });

    return (
        <>
            <ListSection title={t('sources.holidays.fixed')} note={t('sources.holidays.fixedNote')}>
                <AmountGroup>
                    {holidays.fixed.map(({ key, monthDay, hasEve }) => (
                        <AmountLine
                            key={key}
                            label={t(`holidays.${key}`)}
                            detail={hasEve && formatEve(`${year}-${monthDay}`)}
                            value={formatDayAndMonth(`${year}-${monthDay}`)}
                            valueColor="text"
                        />
                    ))}
                </AmountGroup>
                <SourceRow source={sources.law2429} />
            </ListSection>
            <ListSection title={t('sources.holidays.religious')} note={t('sources.holidays.religiousNote')}>
                <AmountGroup>
                    {holidays.religious.map(({ key, startDate, endDate }) => (
                        <AmountLine
                            key={startDate}
                            label={t(`holidays.${key}`)}
                            detail={formatEve(startDate)}
                            value={formatDateRange(startDate, endDate)}
                            valueColor="text"
                        />
                    ))}
                </AmountGroup>
                <SourceRow source={sources.diyanetCalendar} />
            </ListSection>
        </>
    );
};
