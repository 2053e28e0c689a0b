// The polyfills come first: uuid and i18next look for these APIs, which Hermes lacks.
import 'react-native-get-random-values';
import 'intl-pluralrules';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './src/services/native';
import { registerHeadlessTask } from './src/services/native/lifecycle';
import { runBackgroundSync } from './src/usecases/runBackgroundSync';

const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
registerHeadlessTask(() => runBackgroundSync(services), services.crashReporter);
