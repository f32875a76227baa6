import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipGroup';
import { Section } from '../../../components/Section';
import { PATTERN_KEYS } from '../../../domain/patterns/cycles';

// The ratio presets have short names and share the first line.
const FIRST_LINE_CHIP_COUNT = 3;

export const PatternChoice = ({ value, onChange }) => {
    const { t } = useTranslation();
    return (
        <Section title={t('patterns.pattern')} note={t(`patterns.descriptions.${value}`)}>
            <ChipGroup label={t('patterns.pattern')}>
                {PATTERN_KEYS.map((key, index) => (
                    <View key={key} style={index < FIRST_LINE_CHIP_COUNT ? styles.third : styles.half}>
                        <Chip
                            label={t(`patterns.names.${key}`)}
                            isSelected={key === value}
                            onPress={() => onChange(key)}
                        />
                    </View>
                ))}
            </ChipGroup>
        </Section>
    );
};

const styles = StyleSheet.create({
    third: { flexGrow: 1, flexBasis: '30%' },
    half: { flexGrow: 1, minWidth: '40%' },
});
