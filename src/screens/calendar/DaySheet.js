import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { RowDivider } from '../../components/RowDivider';
import { ROUTES } from '../../config/routes';
import { getHoliday } from '../../domain/holidays';
import { findLeaveOnDate } from '../../domain/leave/leaveDays';
import { formatDateRange, formatDayWithWeekday } from '../../utils/dateFormat';
import { formatHolidayName } from '../../utils/holidayFormat';
import { ShiftEntryRow } from './ShiftEntryRow';

/** Lists the leave and the entries of `date`. */
export const DaySheet = ({ isVisible, date, records, onClose }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const holiday = getHoliday(date);
    const leave = findLeaveOnDate(records.leaves, date);
    const entries = records.entriesByDate[date] ?? [];

    const openScreen = (routeName, params) => {
        onClose();
        navigation.navigate(routeName, params);
    };

    return (
        <BottomSheet
            isFlush
            isVisible={isVisible}
            title={formatDayWithWeekday(date)}
            subtitle={holiday && formatHolidayName(holiday)}
            footer={
                <Button
                    icon="plus"
                    label={t('actions.add')}
                    onPress={() => openScreen(ROUTES.SHIFT_EDITOR, { date })}
                />
            }
            onClose={onClose}
        >
            {leave && (
                <ListRow
                    leading={<Icon name="beach" color="success" />}
                    title={t('calendar.day.annualLeave')}
                    subtitle={formatDateRange(leave.startDate, leave.endDate)}
                    onPress={() => openScreen(ROUTES.LEAVE_EDITOR, { leaveId: leave.id })}
                />
            )}
            {entries.map((entry, index) => (
                <View key={entry.id}>
                    {(index > 0 || leave) && <RowDivider />}
                    <ShiftEntryRow entry={entry} onPress={() => openScreen(ROUTES.SHIFT_EDITOR, { entry })} />
                </View>
            ))}
        </BottomSheet>
    );
};
