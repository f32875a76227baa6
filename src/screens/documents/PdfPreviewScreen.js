import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useServices } from '../../context/ServicesContext';
import { usePdfFile } from '../../hooks/usePdfFile';
import { useShare } from '../../hooks/useShare';

/** Converts route.params.html to a PDF named route.params.fileName (ASCII, no extension), shows it and shares it. */
export const PdfPreviewScreen = ({ route }) => {
    const { t } = useTranslation();
    const { PdfViewer } = useServices();
    const pdfFile = usePdfFile(route.params);
    const [hasViewerFailed, setHasViewerFailed] = useState(false);
    const sharePdf = useShare(({ shareService }) =>
        shareService.shareFile({ filePath: pdfFile.data.filePath, mimeType: 'application/pdf' }),
    );

    const recreateFile = () => {
        setHasViewerFailed(false);
        return pdfFile.refetch();
    };

    if (pdfFile.isFetching) {
        return <LoadingState message={t('pdf.preparing')} />;
    }
    if (pdfFile.isError) {
        return (
            <ErrorState
                title={t('pdf.failedTitle')}
                message={t('pdf.failedMessage')}
                onRetry={recreateFile}
            />
        );
    }
    return (
        <ScreenLayout
            isScrollable={false}
            footer={<Button icon="export-variant" label={t('actions.share')} onPress={sharePdf} />}
        >
            {hasViewerFailed ? (
                <ErrorState
                    title={t('pdf.viewerFailedTitle')}
                    message={t('pdf.viewerFailedMessage')}
                    onRetry={recreateFile}
                />
            ) : (
                <PdfViewer filePath={pdfFile.data.filePath} onError={() => setHasViewerFailed(true)} />
            )}
        </ScreenLayout>
    );
};
