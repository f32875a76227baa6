import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { SwitchRow } from '../../../components/form/SwitchRow';
import { IconBadge } from '../../../components/IconBadge';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { QueryContent } from '../../../components/QueryContent';
import { useSettings } from '../../../context/SettingsContext';
import { useToday } from '../../../context/TodayContext';
import { buildCalendarPdf } from '../../../documents/calendar/calendarPdf';
import { useShiftMonth } from '../../../hooks/calendar/useShiftMonth';

/** Pay is left out until the user turns it on, each time. onPreview receives the { html, fileName } of the PDF. */
export const CalendarPdfOptions = ({ month, onPreview }) => {
    const { t } = useTranslation();
    const profile = useSettings();
    const today = useToday();
    const monthQuery = useShiftMonth(month);
    const [isPayShown, setIsPayShown] = useState(false);

    const renderOptions = shiftMonth => {
        const hasPay = shiftMonth.summary.pay?.grossKurus > 0;
        return (
            <>
                <ListSection note={hasPay ? undefined : t('calendarPdf.noPay')}>
                    <ListRow
                        leading={<IconBadge icon="calendar-month-outline" />}
                        title={t('calendarPdf.contents')}
                        subtitle={t('calendarPdf.contentsHint')}
                    />
                    {hasPay && (
                        <SwitchRow
                            label={t('calendarPdf.showPay')}
                            hint={t('calendarPdf.showPayHint')}
                            value={isPayShown}
                            onChange={setIsPayShown}
                        />
                    )}
                </ListSection>
                <Button
                    label={t('calendarPdf.preview')}
                    onPress={() => onPreview(buildCalendarPdf({ shiftMonth, profile, today, isPayShown }))}
                />
            </>
        );
    };

    return <QueryContent query={monthQuery}>{renderOptions}</QueryContent>;
};
