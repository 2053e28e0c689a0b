// The polyfills come first: uuid and i18next look for these APIs, which Hermes lacks.
import 'react-native-get-random-values';
import 'intl-pluralrules';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './src/services/native';
import { registerHeadlessTask } from './src/services/native/lifecycle';
import { runBackgroundSync } from './src/usecases/runBackgroundSync';
import { startApp } from './src/usecases/startApp';

const app = startApp(createNativeServices());

function Root() {
  return <App app={app} />;
}

AppRegistry.registerComponent(appName, () => Root);
registerHeadlessTask(() => runBackgroundSync(app), app.services.crashReporter);
