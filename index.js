// Provides crypto.getRandomValues for uuid, so it must be imported first.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createPhoneServices } from './src/services/phone';

// Babel replaces both variables with their values when the bundle is built.
const services = createPhoneServices({
  apiUrl: process.env.VANITONE_API_URL,
  sentryDsn: process.env.VANITONE_SENTRY_DSN,
});

function PhoneApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
