import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../config/routes';
import { useOnboardingStep } from '../hooks/useOnboarding';
import { BackupImportScreen } from '../screens/backup/BackupImportScreen';
import { ProfilePromptScreen } from '../screens/onboarding/ProfilePromptScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { LaunchScreen } from '../screens/startup/LaunchScreen';
import { BackButton } from './BackButton';
import { HEADER_OPTIONS } from './headerOptions';
import { stackScreens } from './screenDefinitions';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const STACK_OPTIONS = { ...HEADER_OPTIONS, headerLeft: () => <BackButton />, headerBackVisible: false };
const HEADERLESS_OPTIONS = { headerShown: false };

export const RootNavigator = ({ theme }) => {
    const { t } = useTranslation();
    const onboardingStep = useOnboardingStep();

    if (onboardingStep === null) {
        return <LaunchScreen />;
    }
    return (
        <NavigationContainer theme={theme}>
            <Stack.Navigator screenOptions={STACK_OPTIONS}>
                {onboardingStep === 'welcome' && (
                    <>
                        <Stack.Screen
                            name={ROUTES.WELCOME}
                            component={WelcomeScreen}
                            options={HEADERLESS_OPTIONS}
                        />
                        <Stack.Screen
                            name={ROUTES.ONBOARDING_IMPORT}
                            component={BackupImportScreen}
                            options={{ title: t('backup.import') }}
                        />
                    </>
                )}
                {onboardingStep === 'profile' && (
                    <Stack.Screen
                        name={ROUTES.PROFILE_PROMPT}
                        component={ProfilePromptScreen}
                        options={HEADERLESS_OPTIONS}
                    />
                )}
                {onboardingStep === 'done' && (
                    <>
                        <Stack.Screen
                            name={ROUTES.TABS}
                            component={TabNavigator}
                            options={HEADERLESS_OPTIONS}
                        />
                        {stackScreens.map(({ name, component, titleKey, options }) => (
                            <Stack.Screen
                                key={name}
                                name={name}
                                component={component}
                                options={{ title: t(titleKey), ...options }}
                            />
                        ))}
                    </>
                )}
            </Stack.Navigator>
        </NavigationContainer>
    );
};
