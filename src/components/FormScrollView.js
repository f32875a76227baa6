import { createContext, useCallback, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';
import { spacing } from '../theme/tokens';

// Leaves room for the label above a field and the error below it.
const FIELD_MARGIN = spacing.xxl;

/** Provides scrollToView(view), which scrolls just far enough to show `view`. */
export const ScrollToViewContext = createContext(() => {});

/** A ScrollView that keeps the focused field visible when the keyboard opens. */
export const FormScrollView = ({ children, ...scrollViewProps }) => {
    const scrollView = useRef(null);

    const viewport = useRef({ top: 0, height: 0 });

    const scrollToView = useCallback(view => {
        view.measureLayout(scrollView.current.getInnerViewRef(), (_left, top, _width, height) => {
            const lowestOffset = top + height + FIELD_MARGIN - viewport.current.height;
            const offset = Math.min(Math.max(viewport.current.top, lowestOffset), top - FIELD_MARGIN);
            scrollView.current?.scrollTo({ y: Math.max(0, offset) });
        });
    }, []);

    useEffect(() => {
        // measureLayout does not call back for an input outside this ScrollView, such as one on another screen.
        const subscription = Keyboard.addListener('keyboardDidShow', () => {
            const focusedInput = TextInput.State.currentlyFocusedInput();
            if (focusedInput) {
                scrollToView(focusedInput);
            }
        });
        return () => subscription.remove();
    }, [scrollToView]);

    return (
        <ScrollView
            ref={scrollView}

            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={32}
            onLayout={event => {
                viewport.current.height = event.nativeEvent.layout.height;
            }}
            onScroll={event => {
                viewport.current.top = event.nativeEvent.contentOffset.y;
            }}
            {...scrollViewProps}
        >
            <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
        </ScrollView>
    );
};
