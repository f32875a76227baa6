import { StyleSheet } from 'react-native';
import { useIsDarkTheme } from '../../theme/theme';

const buildThemeColors = (foreground, tint) => ({
    foreground,
    tint,
    ...StyleSheet.create({ textStyle: { color: foreground }, tintStyle: { backgroundColor: tint } }),
});

// A type stores the light foreground as its colour. Each foreground has a contrast of 4.5 or more on its tint.
const buildColor = (key, lightForeground, lightTint, darkForeground, darkTint) => ({
    key,
    value: lightForeground,
    light: buildThemeColors(lightForeground, lightTint),
    dark: buildThemeColors(darkForeground, darkTint),
});

const GREY = buildColor('grey', '#475467', '#EAECF0', '#CECFD2', '#2A3140');

export const SHIFT_COLORS = [
    buildColor('indigo', '#4F46E5', '#E8ECFF', '#A5B4FC', '#252A52'),
    buildColor('blue', '#175CD3', '#D9EDFF', '#84CAFF', '#12304F'),
    buildColor('teal', '#107569', '#CCFBEF', '#5FE9D0', '#0E3834'),
    buildColor('green', '#3B7C0F', '#EAFBD8', '#A6EF67', '#21360F'),
    buildColor('yellow', '#854A0E', '#FEF7C3', '#FDE272', '#38320C'),
    buildColor('orange', '#B54708', '#FFEFDC', '#F7B27A', '#42260F'),
    buildColor('red', '#B42318', '#FEE4E2', '#FDA29B', '#451B17'),
    buildColor('pink', '#C11574', '#FCE7F6', '#FAA7E0', '#451834'),
    buildColor('purple', '#821890', '#F6E3FD', '#E3A9FB', '#381C4A'),
    GREY,
];

/** Returns getShiftColors(color), which gives a type's { foreground, tint, textStyle, tintStyle } in the current theme. */
export const useShiftColors = () => {
    const themeName = useIsDarkTheme() ? 'dark' : 'light';
    return color => (SHIFT_COLORS.find(({ value }) => value === color) ?? GREY)[themeName];
};
