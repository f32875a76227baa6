import { StyleSheet } from 'react-native';
import { DefaultTheme, configureFonts, useTheme } from 'react-native-paper';
import { darkColors, fonts, lightColors } from './tokens';

const buildFont = fontFamily => ({ fontFamily, fontWeight: 'normal' });

// Importing MD3DarkTheme would bundle all of Paper, because Paper's Babel plugin has no mapping for it.
const buildPaperTheme = (palette, isDark) => ({
    ...DefaultTheme,
    dark: isDark,
    palette,
    fonts: configureFonts({ config: buildFont(fonts.regular) }),
    colors: {
        ...DefaultTheme.colors,
        primary: palette.accent,
        onPrimary: palette.onFill,
        primaryContainer: palette.accentTint,
        onPrimaryContainer: palette.accent,
        secondaryContainer: palette.accentTint,
        onSecondaryContainer: palette.accent,
        background: palette.surface,
        surface: palette.surface,
        surfaceVariant: palette.track,
        onSurface: palette.text,
        onSurfaceVariant: palette.textTertiary,
        onSurfaceDisabled: palette.textTertiary,
        surfaceDisabled: palette.border,
        outline: palette.inputBorder,
        outlineVariant: palette.border,
        error: palette.danger,
    },
});

const buildNavigationTheme = (palette, isDark) => ({
    dark: isDark,
    colors: {
        primary: palette.accent,
        background: palette.background,
        card: palette.surface,
        text: palette.text,
        border: palette.border,
        notification: palette.danger,
    },
    fonts: {
        regular: buildFont(fonts.regular),
        medium: buildFont(fonts.medium),
        bold: buildFont(fonts.semiBold),
        heavy: buildFont(fonts.bold),
    },
});

export const lightTheme = {
    paper: buildPaperTheme(lightColors, false),
    navigation: buildNavigationTheme(lightColors, false),
};

export const darkTheme = {
    paper: buildPaperTheme(darkColors, true),
    navigation: buildNavigationTheme(darkColors, true),
};

export const useColors = () => useTheme().palette;

export const useIsDarkTheme = () => useTheme().dark;

/** Returns a hook that gives the style sheet of the current theme. Both sheets are built once. */
export const createThemedStyles = buildStyles => {
    const lightStyles = StyleSheet.create(buildStyles(lightColors));
    const darkStyles = StyleSheet.create(buildStyles(darkColors));
    return function useStyles() {
        return useIsDarkTheme() ? darkStyles : lightStyles;
    };
};
