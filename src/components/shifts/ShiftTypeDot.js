import { View } from 'react-native';
import { useShiftColors } from './shiftColors';

/** `color` is a shift type's stored colour. */
export const ShiftTypeDot = ({ color, size = 10 }) => {
    const getShiftColors = useShiftColors();
    const backgroundColor = getShiftColors(color).foreground;
    return <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }} />;
};
