import { memo } from 'react';
import { Text } from 'react-native';
import { createThemedStyles } from '../theme/theme';
import { MAX_FONT_SCALE, typography } from '../theme/tokens';
import { mapValues } from '../utils/collections';

/** `variant` is a typography token and `color` a colour token. isTabular aligns digits in columns of figures. */
export const AppText = memo(
    ({ variant = 'body', color = 'text', isTabular, isCentered, style, ...textProps }) => {
        const styles = useStyles();
        const colorStyles = useColorStyles();
        return (
            <Text
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={[
                    styles[variant],
                    colorStyles[color],
                    isTabular && styles.tabular,
                    isCentered && styles.centered,
                    style,
                ]}
                {...textProps}
            />
        );
    },
);

const useColorStyles = createThemedStyles(colors => mapValues(colors, color => ({ color })));

const useStyles = createThemedStyles(() => ({
    ...typography,
    tabular: { fontVariant: ['tabular-nums'] },
    centered: { textAlign: 'center' },
}));
