import { useWindowDimensions } from 'react-native';

const NARROW_WINDOW_WIDTH = 360;

/** True when a small screen or large text leaves little room on a line. */
export const useIsNarrow = () => {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale < NARROW_WINDOW_WIDTH;
};
