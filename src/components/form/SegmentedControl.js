import { memo, useState } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { radius, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

const MAX_SINGLE_LINE_HEIGHT = sizes.touchTarget * 1.5;

/**
 * A short choice among `options`, each { value, label }. `label` names the group for screen readers. Options that
 * do not fit on one line are divided evenly over two.
 */
export const SegmentedControl = memo(({ label, options, value, onChange }) => {
    const styles = useStyles();
    // The width at which the options wrapped, or null. At any other width, one line is tried again.
    const [wrappedWidth, setWrappedWidth] = useState(null);
    const columnCount = Math.ceil(options.length / 2);
    const wrappedStyle = wrappedWidth !== null && { minWidth: `${Math.floor(100 / columnCount)}%` };

    const handleLayout = event => {
        const { width, height } = event.nativeEvent.layout;
        const isResized = wrappedWidth !== null && wrappedWidth !== width;
        setWrappedWidth(height > MAX_SINGLE_LINE_HEIGHT && !isResized ? width : null);
    };

    return (
        <View role="radiogroup" aria-label={label} style={styles.track} onLayout={handleLayout}>
            {options.map(option => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        aria-checked={isSelected}
                        style={[styles.segment, wrappedStyle, isSelected && styles.selected]}
                        onPress={() => onChange(option.value)}
                    >
                        <AppText variant="label" color={isSelected ? 'text' : 'textSecondary'} isCentered>
                            {option.label}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
});

const useStyles = createThemedStyles(colors => ({
    track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.lg, backgroundColor: colors.track },
    // The track-coloured border insets the selected segment while the whole height stays pressable.
    segment: {
        flexGrow: 1,
        minHeight: sizes.touchTarget,
        minWidth: sizes.touchTarget,
        justifyContent: 'center',
        paddingHorizontal: spacing.xs,
        borderWidth: 3,
        borderColor: colors.track,
        borderRadius: radius.lg,
    },
    selected: { backgroundColor: colors.surfaceRaised },
}));
