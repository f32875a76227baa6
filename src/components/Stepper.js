import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { IconButton } from './IconButton';

/** Shows `children` between a previous and a next arrow. onStep receives -1 or 1. */
export const Stepper = ({ previousLabel, nextLabel, onStep, children }) => (
    <View style={styles.stepper}>
        <IconButton icon="chevron-left" label={previousLabel} onPress={() => onStep(-1)} />
        <View style={styles.center}>{children}</View>
        <IconButton icon="chevron-right" label={nextLabel} onPress={() => onStep(1)} />
    </View>
);

const styles = StyleSheet.create({
    stepper: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
    center: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'center',
    },
});
