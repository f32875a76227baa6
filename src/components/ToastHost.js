import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Toast from 'react-native-toast-message';
import { useBottomInset } from '../hooks/useBottomInset';
import { createThemedStyles } from '../theme/theme';
import { radius, sizes, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

// Clears the tab bar and a screen's bottom bar.
const BOTTOM_OFFSET = 92;
// A toast that slid in would pass over the bottom bar, where the second tap of a double tap would press its action.
const ANIMATION_CONFIG = { enter: { type: 'timing', duration: 0 } };
const TONE_ICONS = {
    success: 'check-circle-outline',
    danger: 'alert-circle-outline',
    neutral: 'information-outline',
};

const ToastMessage = ({ message, tone = 'success', action, onHide }) => {
    const styles = useStyles();

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(message);
    }, [message]);

    const handleAction = () => {
        onHide();
        return action.onPress();
    };

    return (
        <View role="alert" style={styles.toast}>
            <Icon name={TONE_ICONS[tone]} size={20} color="onFill" />
            <View style={styles.content}>
                <AppText variant="bodyMedium" color="onFill" style={styles.message}>
                    {message}
                </AppText>
                {action && (
                    <Touchable style={styles.action} onPress={handleAction}>
                        <AppText variant="bodyStrong" color="toastAction">
                            {action.label}
                        </AppText>
                    </Touchable>
                )}
            </View>
        </View>
    );
};

const toastConfig = {
    message: ({ isVisible, props, hide }) => isVisible && <ToastMessage {...props} onHide={hide} />,
};

/** Shows the toasts of useShowToast. The newest mounted host receives them, so each open sheet has its own. */
export const ToastHost = () => (
    <Toast
        config={toastConfig}
        type="message"
        position="bottom"
        animationConfig={ANIMATION_CONFIG}
        avoidKeyboard={false}
        bottomOffset={BOTTOM_OFFSET + useBottomInset()}
    />
);

const useStyles = createThemedStyles(colors => ({
    toast: {
        minHeight: sizes.control,
        alignSelf: 'stretch',
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        marginHorizontal: spacing.lg,
        paddingLeft: spacing.md,
        paddingRight: spacing.sm,
        borderRadius: radius.lg,
        backgroundColor: colors.toast,
    },
    // The action moves under the message when both do not fit.
    content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
    message: { flexGrow: 1, flexBasis: 120, paddingVertical: spacing.md },
    action: {
        minHeight: sizes.touchTarget,
        marginLeft: 'auto',
        justifyContent: 'center',
        paddingHorizontal: spacing.sm,
        borderRadius: radius.sm,
    },
}));
