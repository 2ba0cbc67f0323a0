// Hermes has no crypto.getRandomValues, which ids need, so this comes first.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
// Written from .env each time Metro starts. See docs/phones.md.
import phoneSettings from './build/phoneSettings.json';
import { createPhoneDevice } from './src/services/device/native';

const device = createPhoneDevice(phoneSettings);
const settings = { apiUrl: phoneSettings.apiUrl };

const PhoneApp = () => <App device={device} settings={settings} />;

AppRegistry.registerComponent(name, () => PhoneApp);
