import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { Icon } from '../../../components/Icon';
import { SHIFT_COLORS, useShiftColors } from '../../../components/shifts/shiftColors';
import { Touchable } from '../../../components/Touchable';
import { sizes, spacing } from '../../../theme/tokens';
import { splitIntoChunks } from '../../../utils/collections';

const COLOR_ROWS = splitIntoChunks(SHIFT_COLORS, 5);
const SWATCH_SIZE = 32;

const Swatch = ({ label, color, isSelected, onPress }) => {
    const { foreground, tint } = useShiftColors()(color);
    return (
        <Touchable
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            style={[styles.button, { backgroundColor: tint, borderColor: isSelected ? foreground : tint }]}
            onPress={onPress}
        >
            <View style={[styles.swatch, { backgroundColor: foreground }]}>
                {isSelected && <Icon name="check" size={20} color="surface" />}
            </View>
        </Touchable>
    );
};

export const ColorField = memo(({ label, value, onChange }) => {
    const { t } = useTranslation();
    return (
        <FieldFrame label={label}>
            <View role="radiogroup" aria-label={label} style={styles.rows}>
                {COLOR_ROWS.map(row => (
                    <View key={row[0].key} style={styles.row}>
                        {row.map(color => (
                            <Swatch
                                key={color.key}
                                label={t(`calendar.colors.${color.key}`)}
                                color={color.value}
                                isSelected={color.value === value}
                                onPress={() => onChange(color.value)}
                            />
                        ))}
                    </View>
                ))}
            </View>
        </FieldFrame>
    );
});

const styles = StyleSheet.create({
    rows: { gap: spacing.sm },
    row: { flexDirection: 'row', justifyContent: 'space-between' },
    button: {
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 2,
        borderRadius: sizes.touchTarget / 2,
    },
    swatch: {
        width: SWATCH_SIZE,
        height: SWATCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: SWATCH_SIZE / 2,
    },
});
