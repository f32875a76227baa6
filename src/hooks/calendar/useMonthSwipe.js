import { useMemo } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStableCallback } from '../useStableCallback';

const ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 48;
const DRAG_RATIO = 0.35;
const RETURN_DURATION_MS = 160;

/**
 * Calls onSwipe with 1 for the next month or -1 for the previous one. `dragStyle` makes a view follow the drag, and
 * isDragging() is true until that view is back at rest.
 */
export const useMonthSwipe = onSwipe => {
    const handleSwipe = useStableCallback(onSwipe);
    const offset = useSharedValue(0);
    const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

    // A new object would reconfigure the native gesture handler on every render.
    const gestureConfig = useMemo(
        () => ({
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
                    scheduleOnRN(handleSwipe, translationX < 0 ? 1 : -1);
                }
            },
        }),
        [offset, handleSwipe],
    );
    const gesture = usePanGesture(gestureConfig);

    return { gesture, dragStyle, isDragging: () => offset.get() !== 0 };
};
