import { useTranslation } from 'react-i18next';
import { WORK_SCHEDULE_OPTIONS } from '../../../components/form/profileOptions';
import { IconBadge } from '../../../components/IconBadge';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { usePayProfileFields } from '../../../hooks/calendar/usePayProfileFields';

const SCHEDULE_ICONS = { daytime: 'white-balance-sunny', rotating: 'autorenew' };

/** Asks for the Profile's work schedule in place of the amount, and saves the answer. */
export const WorkScheduleQuestion = () => {
    const { t } = useTranslation();
    const { onChange: saveAnswer } = usePayProfileFields().getFieldProps('workSchedule');

    return (
        <ListSection title={t('calendar.summary.question.title')} note={t('calendar.summary.question.note')}>
            {WORK_SCHEDULE_OPTIONS.map(({ value, label, description }) => (
                <ListRow
                    key={value}
                    leading={<IconBadge icon={SCHEDULE_ICONS[value]} />}
                    title={label}
                    subtitle={description}
                    onPress={() => saveAnswer(value)}
                />
            ))}
        </ListSection>
    );
};
