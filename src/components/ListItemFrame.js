import { View } from 'react-native';
import { createThemedStyles } from '../theme/theme';
import { radius } from '../theme/tokens';
import { RowDivider } from './RowDivider';

/** Gives a row of a virtualized list its part of the container that ListSection draws. */
export const ListItemFrame = ({ isFirst, isLast, children }) => {
    const styles = useStyles();
    return (
        <View style={[styles.frame, isFirst && styles.first, isLast && styles.last]}>
            {!isFirst && <RowDivider />}
            {children}
        </View>
    );
};

const useStyles = createThemedStyles(colors => ({
    frame: {
        backgroundColor: colors.surface,
        borderColor: colors.border,
        borderLeftWidth: 1,
        borderRightWidth: 1,
        overflow: 'hidden',
    },
    first: { borderTopWidth: 1, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
    last: { borderBottomWidth: 1, borderBottomLeftRadius: radius.lg, borderBottomRightRadius: radius.lg },
}));
