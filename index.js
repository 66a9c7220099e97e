import './src/native/randomValues';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { settings } from './src/config/settings';
import { createPhoneDevice } from './src/native/phoneDevice';

const phoneDevice = createPhoneDevice(settings);

function PhoneApp() {
  return <App device={phoneDevice} />;
}

AppRegistry.registerComponent(name, () => PhoneApp);
