import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { createThemedStyles, useColors } from '../../theme/theme';
import { MAX_FONT_SCALE, fonts, radius, sizes, spacing, typography } from '../../theme/tokens';

export const SearchBox = ({ label, value, onChange }) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const colors = useColors();
    return (
        <View style={styles.box}>
            <Icon name="magnify" size={20} />
            <TextInput
                aria-label={label}
                placeholder={label}
                placeholderTextColor={colors.textSecondary}
                selectionColor={colors.accent}
                value={value}
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="search"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={styles.input}
                onChangeText={onChange}
            />
            {value !== '' && (
                <IconButton
                    icon="close-circle-outline"
                    size={20}
                    color="textSecondary"
                    label={t('actions.clear')}
                    onPress={() => onChange('')}
                />
            )}
        </View>
    );
};

const useStyles = createThemedStyles(colors => ({
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingLeft: spacing.md,
        borderRadius: radius.lg,
        backgroundColor: colors.track,
    },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: sizes.touchTarget,
        padding: 0,
        fontFamily: fonts.regular,
        fontSize: typography.body.fontSize,
        color: colors.text,
        outlineWidth: 0,
        outlineStyle: 'solid',
    },
}));
