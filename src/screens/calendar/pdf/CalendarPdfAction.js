import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/BottomSheet';
import { HeaderAction } from '../../../components/HeaderAction';
import { ROUTES } from '../../../config/routes';
import { PREMIUM_FEATURES } from '../../../domain/freeLimits';
import { useDeferredAction } from '../../../hooks/useDeferredAction';
import { usePremiumGate } from '../../../hooks/usePremiumGate';
import { formatMonth } from '../../../utils/dateFormat';
import { CalendarPdfOptions } from './CalendarPdfOptions';

/** The header button that shares `month` as a PDF: the premium gate, the options sheet and then the preview. */
export const CalendarPdfAction = memo(({ month }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { runWithPremium } = usePremiumGate();
    const [isOpen, setIsOpen] = useState(false);
    const { deferAction, runDeferredAction } = useDeferredAction();

    const requestPreview = pdf => {
        deferAction(() => navigation.navigate(ROUTES.PDF_PREVIEW, pdf));
        setIsOpen(false);
    };

    return (
        <>
            <HeaderAction
                icon="export-variant"
                label={t('calendarPdf.action')}
                onPress={() => runWithPremium(PREMIUM_FEATURES.CALENDAR_PDF, () => setIsOpen(true))}
            />
            <BottomSheet
                isVisible={isOpen}
                title={t('calendarPdf.action')}
                subtitle={formatMonth(month)}
                onClose={() => setIsOpen(false)}
                onClosed={runDeferredAction}
            >
                <CalendarPdfOptions month={month} onPreview={requestPreview} />
            </BottomSheet>
        </>
    );
});
