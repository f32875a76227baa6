// Phone entry point with FakeBilling in place of the store: `npm run android:fake-billing` or `ios:fake-billing`.
// The fake's controls are in React Native's developer menu.
import { AppRegistry, DevSettings } from 'react-native';
import { name as appName } from '../app.json';
import { App } from '../src/App';
import { createNativeServices } from '../src/services/createNativeServices';
import { BILLING_MODES, createFakeBilling } from './FakeBilling';

const nativeServices = createNativeServices();
const billing = createFakeBilling({ clock: nativeServices.clock });
const services = { ...nativeServices, billing };
const Root = () => <App services={services} />;

BILLING_MODES.forEach(mode => DevSettings.addMenuItem(`Billing mode: ${mode}`, () => billing.setMode(mode)));
DevSettings.addMenuItem('Billing: approve pending purchase', billing.approvePendingPurchase);
DevSettings.addMenuItem('Billing: expire subscription', billing.expireSubscription);

AppRegistry.registerComponent(appName, () => Root);
