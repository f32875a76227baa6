import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/theme';
import { radius, tones } from '../theme/tokens';
import { AppText } from './AppText';

export const Tag = ({ label, tone = 'accent' }) => {
    const { foreground, background } = tones[tone];
    return (
        <View style={[styles.tag, { backgroundColor: useColors()[background] }]}>
            <AppText variant="captionStrong" color={foreground} isTabular>
                {label}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    tag: { paddingHorizontal: 7, paddingVertical: 2, borderRadius: radius.sm },
});
