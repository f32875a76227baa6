import { TouchableRipple } from 'react-native-paper';
import { useExclusiveAction } from '../hooks/useExclusiveAction';
import { useColors } from '../theme/theme';

/** The base of every control. If onPress returns a promise, further presses are ignored until it settles. */
export const Touchable = ({ onPress, role = 'button', children, ...rippleProps }) => {
    const colors = useColors();
    const handlePress = useExclusiveAction(() => onPress());
    return (
        <TouchableRipple
            borderless
            role={role}
            rippleColor={colors.pressed}
            underlayColor={colors.pressed}
            onPress={handlePress}
            {...rippleProps}
        >
            <>{children}</>
        </TouchableRipple>
    );
};
