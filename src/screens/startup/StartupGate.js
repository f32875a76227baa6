import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/ErrorState';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SettingsContext } from '../../context/SettingsContext';
import { NewerSchemaError } from '../../database/schema';
import { useStartup } from '../../hooks/useStartup';
import { LaunchScreen } from './LaunchScreen';

/** Renders its children once the database is open and Settings is loaded. */
export const StartupGate = ({ children }) => {
    const { t } = useTranslation();
    const { settings, error, retry } = useStartup();

    if (settings) {
        return <SettingsContext value={settings}>{children}</SettingsContext>;
    }
    if (!error) {
        return <LaunchScreen />;
    }
    return (
        <ScreenLayout isPlain>
            <ErrorState
                title={t('states.databaseFailedTitle')}
                message={t(
                    error instanceof NewerSchemaError
                        ? 'states.databaseNewerMessage'
                        : 'states.databaseFailedMessage',
                )}
                onRetry={() => retry()}
            />
        </ScreenLayout>
    );
};
