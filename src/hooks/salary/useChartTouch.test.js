import { renderHook } from '@testing-library/react-native';
import { useChartTouch } from './useChartTouch';

const dragBy = (distanceX, distanceY) => {
    const onTouch = jest.fn();
    const handlers = renderHook(() => useChartTouch(onTouch)).result.current;
    handlers.onResponderGrant({ nativeEvent: { pageX: 0, pageY: 0 } });
    handlers.onResponderMove({ nativeEvent: { pageX: distanceX, pageY: distanceY, locationX: distanceX } });
    return onTouch;
};

test('reports a horizontal drag', () => {
    expect(dragBy(40, 5)).toHaveBeenCalledWith(40);
});

test('ignores the start of a vertical scroll', () => {
    expect(dragBy(10, 30)).not.toHaveBeenCalled();
});
