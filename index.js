import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/services/createNativeServices';

const services = createNativeServices();
const Root = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => Root);
