import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';

const EMPHASIS_STYLES = {
    normal: { labelVariant: 'body', valueVariant: 'body', color: 'textSecondary' },
    strong: { labelVariant: 'bodyStrong', valueVariant: 'bodyStrong', color: 'text' },
    total: { labelVariant: 'bodyStrong', valueVariant: 'figure', color: 'text' },
};

const Description = memo(({ leading, label, detail, ...labelProps }) => {
    if (!leading && !detail) {
        return (
            <AppText {...labelProps} style={styles.description}>
                {label}
            </AppText>
        );
    }
    return (
        <View style={[styles.description, styles.row]}>
            {leading && <View style={styles.leading}>{leading}</View>}
            <View style={styles.texts}>
                <AppText {...labelProps}>{label}</AppText>
                {Boolean(detail) && (
                    <AppText variant="caption" color="textTertiary">
                        {detail}
                    </AppText>
                )}
            </View>
        </View>
    );
});

/** One line of a breakdown. The value moves under the label when both do not fit. */
export const AmountLine = memo(({ leading, label, detail, value, valueColor, emphasis = 'normal' }) => {
    const { labelVariant, valueVariant, color } = EMPHASIS_STYLES[emphasis];
    return (
        <View accessible style={[styles.line, emphasis === 'total' && styles.total]}>
            <Description
                leading={leading}
                label={label}
                detail={detail}
                variant={labelVariant}
                color={color}
            />
            <AppText variant={valueVariant} color={valueColor ?? color} isTabular style={styles.value}>
                {value}
            </AppText>
        </View>
    );
});

const styles = StyleSheet.create({
    line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: spacing.md },
    total: { alignItems: 'center' },
    description: { flexGrow: 1, flexBasis: 112, minWidth: 0 },
    row: { flexDirection: 'row', gap: spacing.sm },
    leading: { height: 21, justifyContent: 'center' },
    texts: { flex: 1 },
    value: { marginLeft: 'auto', maxWidth: '100%' },
});
