import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

export const ErrorState = ({ title, message, onRetry }) => {
    const { t } = useTranslation();
    return (
        <EmptyState
            icon="alert-circle-outline"
            tone="danger"
            title={title ?? t('states.loadFailedTitle')}
            message={message ?? t('states.loadFailedMessage')}
            action={{ label: t('actions.retry'), icon: 'refresh', onPress: onRetry }}
        />
    );
};
