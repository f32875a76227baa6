import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/theme';
import { tones } from '../theme/tokens';
import { Icon } from './Icon';

export const IconBadge = ({ icon, tone = 'accent', size = 38 }) => {
    const { foreground, background } = tones[tone];
    const backgroundColor = useColors()[background];
    return (
        <View
            style={[styles.badge, { width: size, height: size, borderRadius: size * 0.28, backgroundColor }]}
        >
            <Icon name={icon} size={Math.round(size * 0.55)} color={foreground} />
        </View>
    );
};

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });
