import { memo } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/theme';
import { spacing } from '../theme/tokens';

export const RowDivider = memo(() => <View style={useStyles().divider} />);

const useStyles = createThemedStyles(colors => ({
    divider: { height: 1, marginLeft: spacing.lg, backgroundColor: colors.border },
}));
