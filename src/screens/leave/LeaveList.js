import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { Tag } from '../../components/Tag';
import { ROUTES } from '../../config/routes';
import { describeLeaveRange } from '../../domain/leave/leaveRange';
import { formatDateRange, formatDayWithWeekday } from '../../utils/dateFormat';
import { getYear } from '../../utils/dates';
import { formatDayCount } from './formatDayCount';

const LeaveRow = ({ leave, today }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { chargedDayCount, returnDate } = describeLeaveRange(leave);
    const isPast = leave.endDate < today;
    const isCurrent = !isPast && leave.startDate <= today;
    return (
        <ListRow
            title={formatDateRange(leave.startDate, leave.endDate)}
            tag={isCurrent && <Tag tone="success" label={t('leave.list.current')} />}
            subtitle={
                isPast
                    ? t('leave.list.past')
                    : t('leave.list.returnDate', { date: formatDayWithWeekday(returnDate) })
            }
            value={formatDayCount(chargedDayCount)}
            onPress={() => navigation.navigate(ROUTES.LEAVE_EDITOR, { leaveId: leave.id })}
        />
    );
};

/** Lists `leaves` newest first. Earlier years are revealed one at a time, which keeps a long history cheap. */
export const LeaveList = ({ leaves, today }) => {
    const { t } = useTranslation();
    const [firstYear, setFirstYear] = useState(getYear(today));
    const shownLeaves = leaves.filter(leave => getYear(leave.endDate) >= firstYear).reverse();
    const newestHiddenLeave = leaves.filter(leave => getYear(leave.endDate) < firstYear).at(-1);
    const earlierYear = newestHiddenLeave && getYear(newestHiddenLeave.endDate);

    return (
        <ListSection title={t('leave.list.title')}>
            {shownLeaves.length === 0 && (
                <ListRow
                    icon="beach"
                    title={t('leave.list.emptyTitle')}
                    subtitle={t('leave.list.emptyMessage')}
                />
            )}
            {shownLeaves.map(leave => (
                <LeaveRow key={leave.id} leave={leave} today={today} />
            ))}
            {earlierYear && (
                <ListRow
                    icon="history"
                    color="accent"
                    title={t('leave.list.showYear', { year: earlierYear })}
                    trailingIcon={null}
                    onPress={() => setFirstYear(earlierYear)}
                />
            )}
        </ListSection>
    );
};
