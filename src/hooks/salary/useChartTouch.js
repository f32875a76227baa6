import { useRef } from 'react';

const MIN_DRAG_DISTANCE = 8;

/**
 * Returns the responder props of a view in a vertical list. onTouch receives the x of a tap or a horizontal drag.
 * The first moves of a scroll reach the view before the list takes over, and are ignored.
 */
export const useChartTouch = onTouch => {
    const startPoint = useRef(null);

    const handleGrant = ({ nativeEvent: { pageX, pageY } }) => {
        startPoint.current = { pageX, pageY };
    };

    const handleMove = ({ nativeEvent: { pageX, pageY, locationX } }) => {
        const distanceX = Math.abs(pageX - startPoint.current.pageX);
        const distanceY = Math.abs(pageY - startPoint.current.pageY);
        if (distanceX > Math.max(distanceY, MIN_DRAG_DISTANCE)) {
            onTouch(locationX);
        }
    };

    return {
        onStartShouldSetResponder: () => true,
        onResponderGrant: handleGrant,
        onResponderMove: handleMove,
        onResponderRelease: event => onTouch(event.nativeEvent.locationX),
    };
};
