import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { spacing } from '../theme/tokens';
import { HEADER_OPTIONS } from './headerOptions';
import { tabScreens } from './screenDefinitions';

const TAB_BAR_HEIGHT = 60;

const Tab = createBottomTabNavigator();

const getTabColor = isFocused => (isFocused ? 'accent' : 'textTertiary');

const buildTabOptions = (label, icon) => ({
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused }) => <Icon name={icon} size={24} color={getTabColor(focused)} />,
    tabBarLabel: ({ focused }) => (
        <AppText variant="captionStrong" color={getTabColor(focused)} numberOfLines={1} style={styles.label}>
            {label}
        </AppText>
    ),
});

export const TabNavigator = () => {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    return (
        <Tab.Navigator
            screenOptions={{
                ...HEADER_OPTIONS,
                headerRightContainerStyle: styles.headerRight,
                tabBarLabelPosition: 'below-icon',
                tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
            }}
        >
            {tabScreens.map(({ name, component, titleKey, tab, options }) => (
                <Tab.Screen
                    key={name}
                    name={name}
                    component={component}
                    options={{
                        title: t(titleKey),
                        ...buildTabOptions(t(tab.labelKey), tab.icon),
                        ...options,
                    }}
                />
            ))}
        </Tab.Navigator>
    );
};

const styles = StyleSheet.create({
    label: { fontSize: 11 },
    headerRight: { paddingRight: spacing.xs },
});
