import { PAYWALL_TRANSITION_MS } from '../../config/paywall';
import { ROUTES } from '../../config/routes';
import { PaywallScreen } from '../../screens/premium/PaywallScreen';
import { LegalTextScreen } from '../../screens/settings/LegalTextScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';

export const settingsScreens = [
    { name: ROUTES.SETTINGS, component: SettingsScreen, titleKey: 'settings.title' },
    { name: ROUTES.LEGAL_TEXT, component: LegalTextScreen, titleKey: 'appName' },
    {
        name: ROUTES.PAYWALL,
        component: PaywallScreen,
        titleKey: 'premium.title',
        // A native modal would cover the app's toasts and sheets.
        options: {
            headerShown: false,
            animation: 'slide_from_bottom',
            animationDuration: PAYWALL_TRANSITION_MS,
        },
    },
];
