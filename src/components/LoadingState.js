import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Spinner } from './Spinner';

// Most local reads finish sooner, and a spinner that shows for one frame looks like a flicker.
const SPINNER_DELAY_MS = 200;

export const LoadingState = ({ message }) => {
    const { t } = useTranslation();
    const [isVisible, setIsVisible] = useState(false);

    useEffect(() => {
        const timer = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
        return () => clearTimeout(timer);
    }, []);

    return (
        <View style={styles.container}>
            {isVisible && (
                <Spinner
                    accessible
                    role="progressbar"
                    size="large"
                    aria-label={message ?? t('states.loading')}
                />
            )}
            {isVisible && Boolean(message) && <AppText color="textSecondary">{message}</AppText>}
        </View>
    );
};

const styles = StyleSheet.create({
    container: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.md,
        padding: spacing.xl,
    },
});
