import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext, HeaderShownContext } from '@react-navigation/elements';
import { useContext } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { FormScrollView } from './FormScrollView';

/**
 * The frame of every screen: scrolling content, with `header` fixed above it and `footer` in a bottom bar that
 * clears the system bar and the keyboard. isPlain uses the surface colour as the background. A screen with its
 * own virtualized list passes isScrollable={false}.
 */
export const ScreenLayout = ({ header, footer, isPlain, isScrollable = true, children }) => {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const hasNavigationHeader = useContext(HeaderShownContext);
    const headerHeight = useContext(HeaderHeightContext);
    const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
    const bottomInset = hasTabBar ? 0 : insets.bottom;
    const contentInset = footer ? 0 : bottomInset;

    return (
        // The app is edge-to-edge, so Android does not resize the window for the keyboard either.
        <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={(hasNavigationHeader ? headerHeight : 0) - bottomInset}
            style={[styles.screen, isPlain && styles.surface]}
        >
            {!hasNavigationHeader && <View style={[styles.surface, { height: insets.top }]} />}
            {header}
            {isScrollable ? (
                <FormScrollView
                    contentContainerStyle={[styles.content, { paddingBottom: spacing.xl + contentInset }]}
                >
                    {children}
                </FormScrollView>
            ) : (
                <View style={[styles.fixedContent, { paddingBottom: contentInset }]}>{children}</View>
            )}
            {footer && (
                <View style={[styles.footer, { paddingBottom: spacing.md + bottomInset }]}>{footer}</View>
            )}
        </KeyboardAvoidingView>
    );
};

const useStyles = createThemedStyles(colors => ({
    screen: { flex: 1, backgroundColor: colors.background },
    surface: { backgroundColor: colors.surface },
    content: { flexGrow: 1, gap: 20, padding: spacing.lg },
    fixedContent: { flex: 1 },
    footer: {
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.md,
        backgroundColor: colors.surface,
        borderTopWidth: 1,
        borderTopColor: colors.border,
    },
}));
