import { memo } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { radius, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

/** A short choice among `options`, each { value, label }. `label` names the group for screen readers. */
export const SegmentedControl = memo(({ label, options, value, onChange }) => {
    const styles = useStyles();
    return (
        <View role="radiogroup" aria-label={label} style={styles.track}>
            {options.map(option => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        aria-checked={isSelected}
                        style={[styles.segment, isSelected && styles.selected]}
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
