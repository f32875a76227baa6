import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipGroup';
import { Section } from '../../../components/Section';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { formatMonth, formatShortMonth } from '../../../utils/dateFormat';
import { formatNumber, formatPercent } from '../../../utils/numberFormat';

/** The agreed raises as chips. onSelect receives the percentage as the text of a field. */
export const RaisePresets = memo(({ presets, selectedPreset, onSelect }) => {
    const { t } = useTranslation();
    const isNarrow = useIsNarrow();
    const title = t('calculators.raise.presetsTitle');
    return (
        <Section title={title}>
            <ChipGroup label={title}>
                {presets.map(preset => (
                    <View key={preset.month} style={styles.cell}>
                        <Chip
                            label={t('calculators.raise.preset', {
                                month: isNarrow ? formatShortMonth(preset.month) : formatMonth(preset.month),
                                percent: formatPercent(preset.percent),
                            })}
                            isSelected={preset === selectedPreset}
                            onPress={() => onSelect(formatNumber(preset.percent))}
                        />
                    </View>
                ))}
            </ChipGroup>
        </Section>
    );
});

const styles = StyleSheet.create({ cell: { flexGrow: 1, flexBasis: '45%' } });
