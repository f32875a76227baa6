import { useContext, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { ScrollToViewContext } from '../FormScrollView';
import { FieldError } from './FieldError';

/** Puts a label and its `tag` above a control and a hint or an error below it. A new scrollRequest scrolls to it. */
export const FieldFrame = ({ label, tag, hint, error, scrollRequest, style, children }) => {
    const frame = useRef(null);
    const scrollToView = useContext(ScrollToViewContext);

    useEffect(() => {
        if (scrollRequest) {
            scrollToView(frame.current);
        }
    }, [scrollRequest, scrollToView]);

    return (
        <View ref={frame} collapsable={false} style={[styles.frame, style]}>
            {Boolean(label) && (
                <View style={styles.labelLine}>
                    <AppText variant="label" color="textSecondary" style={styles.label}>
                        {label}
                    </AppText>
                    {tag}
                </View>
            )}
            {children}
            {Boolean(error) && <FieldError message={error} />}
            {Boolean(hint) && !error && (
                <AppText variant="caption" color="textTertiary">
                    {hint}
                </AppText>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    frame: { gap: 6 },
    labelLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    label: { flex: 1 },
});
