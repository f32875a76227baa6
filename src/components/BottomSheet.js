import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, Platform, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SheetSlotProvider, useSheetSlot } from '../context/SheetSlotContext';
import { createThemedStyles, useColors } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { ToastHost } from './ToastHost';

const ANIMATION_DURATION_MS = 200;
// onModalHide fires before UIKit has dismissed the modal, and iOS drops a modal that is presented in between.
const DISMISS_DELAY_MS = Platform.select({ ios: 100, default: 0 });

const SheetModal = ({ isVisible, title, subtitle, footer, isFlush, onClose, onClosed, children }) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const colors = useColors();
    const insets = useSafeAreaInsets();
    const durationMs = useReducedMotion() ? 1 : ANIMATION_DURATION_MS;
    const [hasOpened, setHasOpened] = useState(false);

    // While the sheet slides, it and its backdrop ignore touches. The second tap of a double tap could otherwise
    // press a button of the opening sheet, or repeat or cancel the action of the closing one.
    const isInteractive = isVisible && hasOpened;

    if (hasOpened && !isVisible) {
        setHasOpened(false);
    }

    return (
        <Modal
            isVisible={isVisible}
            aria-label={title}
            style={styles.modal}
            backdropColor={colors.backdrop}
            backdropOpacity={0.5}
            animationInTiming={durationMs}
            animationOutTiming={durationMs}
            backdropTransitionInTiming={durationMs}
            backdropTransitionOutTiming={durationMs}
            useNativeDriver
            useNativeDriverForBackdrop
            statusBarTranslucent
            navigationBarTranslucent
            onBackdropPress={() => isInteractive && onClose()}
            onBackButtonPress={() => isVisible && onClose()}
            onModalShow={() => setHasOpened(true)}
            onModalWillHide={Keyboard.dismiss}
            onModalHide={() => setTimeout(onClosed, DISMISS_DELAY_MS)}
        >
            <KeyboardAvoidingView
                behavior="padding"
                keyboardVerticalOffset={-insets.bottom}
                pointerEvents="box-none"
                style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
            >
                <View
                    pointerEvents={isInteractive ? 'auto' : 'none'}
                    style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}
                >
                    <View style={styles.handle} />
                    <View style={styles.header}>
                        <View style={styles.titles}>
                            <AppText role="heading" variant="title">
                                {title}
                            </AppText>
                            {Boolean(subtitle) && (
                                <AppText variant="secondary" color="textSecondary">
                                    {subtitle}
                                </AppText>
                            )}
                        </View>
                        <IconButton
                            icon="close"
                            size={22}
                            color="textTertiary"
                            label={t('actions.close')}
                            onPress={onClose}
                        />
                    </View>
                    <SheetSlotProvider>
                        <FormScrollView
                            style={styles.body}
                            contentContainerStyle={!isFlush && styles.content}
                        >
                            {children}
                        </FormScrollView>
                        {footer && <View style={styles.footer}>{footer}</View>}
                    </SheetSlotProvider>
                </View>
            </KeyboardAvoidingView>
            {isVisible && <ToastHost />}
        </Modal>
    );
};

/**
 * A modal sheet with a `title`, `subtitle` and `footer`. Its children mount when it opens and unmount after it has
 * closed, when onClosed is called. isFlush removes the side padding, for rows. To open a sheet over this one, render
 * it among this one's children.
 */
export const BottomSheet = ({ isVisible, onClosed, ...modalProps }) => {
    const { hasSlot, releaseSlot } = useSheetSlot(isVisible);

    // KeyboardAvoidingView does not learn of a keyboard that was open before it mounted.
    useEffect(() => {
        if (isVisible) {
            Keyboard.dismiss();
        }
    }, [isVisible]);

    const handleClosed = () => {
        releaseSlot();
        onClosed?.();
    };

    return hasSlot && <SheetModal isVisible={isVisible} onClosed={handleClosed} {...modalProps} />;
};

const useStyles = createThemedStyles(colors => ({
    modal: { margin: 0 },
    container: { flex: 1, justifyContent: 'flex-end' },
    sheet: {
        flexShrink: 1,
        backgroundColor: colors.surface,
        borderTopLeftRadius: radius.xl,
        borderTopRightRadius: radius.xl,
    },
    handle: {
        alignSelf: 'center',
        width: 36,
        height: 4,
        marginTop: spacing.sm,
        borderRadius: 2,
        backgroundColor: colors.inputBorder,
    },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: spacing.lg,
        paddingRight: spacing.xs,
        paddingVertical: spacing.xs,
    },
    titles: { flex: 1, gap: 2, paddingVertical: spacing.sm },
    body: { flexGrow: 0 },
    content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
    footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
}));
