import { StyleSheet } from 'react-native';
import { sizes } from '../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export const IconButton = ({ icon, label, color = 'text', size = 24, isDisabled, onPress }) => (
    <Touchable
        aria-label={label}
        disabled={isDisabled}
        onPress={onPress}
        style={[styles.button, isDisabled && styles.disabled]}
    >
        <Icon name={icon} size={size} color={color} />
    </Touchable>
);

const styles = StyleSheet.create({
    button: {
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: sizes.touchTarget / 2,
    },
    disabled: { opacity: 0.35 },
});
