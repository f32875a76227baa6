import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 48;
const DRAG_RATIO = 0.35;
const RETURN_DURATION_MS = 160;

/** Follows a horizontal drag, and calls onSwipe with 1 for the next month or -1 for the previous one. */
export const MonthSwipeArea = ({ onSwipe, children }) => {
    const offset = useSharedValue(0);
    const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

    const gesture = usePanGesture({
        testID: 'month-swipe',
        activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
        failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
        onUpdate: ({ translationX }) => {
            'worklet';
            offset.set(translationX * DRAG_RATIO);
        },
        onDeactivate: ({ translationX, canceled }) => {
            'worklet';
            offset.set(withTiming(0, { duration: RETURN_DURATION_MS }));
            if (!canceled && Math.abs(translationX) >= SWIPE_DISTANCE) {
                scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
            }
        },
    });

    return (
        <GestureDetector gesture={gesture} touchAction="pan-y">
            <Animated.View style={dragStyle}>{children}</Animated.View>
        </GestureDetector>
    );
};
