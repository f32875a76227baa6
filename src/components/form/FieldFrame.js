import { useContext, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { ScrollToViewContext } from '../FormScrollView';
import { FieldError } from './FieldError';

/** Puts a label above a control and a hint or an error below it. Each new scrollRequest scrolls to the field. */
export const FieldFrame = ({ label, hint, error, scrollRequest, style, children }) => {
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
                <AppText variant="label" color="textSecondary">
                    {label}
                </AppText>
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

const styles = StyleSheet.create({ frame: { gap: 6 } });
