import { createContext, useCallback, useRef } from 'react';
import { ScrollView } from 'react-native';
import { spacing } from '../theme/tokens';

// Leaves room for the label above a field and the error below it.
const FIELD_MARGIN = spacing.xxl;

/** Provides scrollToView(view), which scrolls just far enough to show `view`. */
export const ScrollToViewContext = createContext(() => {});

/** Provides the ref in which an input of the nearest FormScrollView stores itself while it has the focus. */
export const FocusedInputContext = createContext({ current: null });

/** A ScrollView that keeps the focused field visible when the keyboard takes part of its height. */
export const FormScrollView = ({ children, ...scrollViewProps }) => {
    const scrollView = useRef(null);
    const focusedInput = useRef(null);
    const viewport = useRef({ top: 0, height: 0 });

    const scrollToView = useCallback(view => {
        view.measureLayout(scrollView.current.getInnerViewRef(), (_left, top, _width, height) => {
            const lowestOffset = top + height + FIELD_MARGIN - viewport.current.height;
            const offset = Math.min(Math.max(viewport.current.top, lowestOffset), top - FIELD_MARGIN);
            scrollView.current?.scrollTo({ y: Math.max(0, offset) });
        });
    }, []);

    const handleLayout = event => {
        const { height } = event.nativeEvent.layout;
        const hasShrunk = height < viewport.current.height;
        viewport.current.height = height;
        if (hasShrunk && focusedInput.current) {
            scrollToView(focusedInput.current);
        }
    };

    return (
        <ScrollView
            ref={scrollView}
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={32}
            onLayout={handleLayout}
            onScroll={event => {
                viewport.current.top = event.nativeEvent.contentOffset.y;
            }}
            {...scrollViewProps}
        >
            <ScrollToViewContext value={scrollToView}>
                <FocusedInputContext value={focusedInput}>{children}</FocusedInputContext>
            </ScrollToViewContext>
        </ScrollView>
    );
};
