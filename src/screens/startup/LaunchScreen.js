import { View } from 'react-native';
import { Logo } from '../../components/Logo';
import { createThemedStyles } from '../../theme/theme';

/** Continues the native launch screen while the database opens. */
export const LaunchScreen = () => (
    <View style={useStyles().screen}>
        <Logo size={88} />
    </View>
);

const useStyles = createThemedStyles(colors => ({
    screen: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surface },
}));
