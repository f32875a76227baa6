import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../theme/tokens';

/** Returns the factor by which the system's text size scales the app's text. */
export const useFontScale = () => Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
