import { ActivityIndicator } from 'react-native';
import { useColors } from '../theme/theme';

/** The platform's activity indicator. `color` is a colour token. */
export const Spinner = ({ color = 'accent', ...indicatorProps }) => (
    <ActivityIndicator color={useColors()[color]} {...indicatorProps} />
);
