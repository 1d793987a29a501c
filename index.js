import { AppRegistry } from 'react-native';
import { SERVER_URL } from '@env';
import { createConfig } from '@config';
import { registerBackgroundHandlers } from '@controllers/push/background';
import App from './App';
import { name as appName } from './app.json';
import { nativeAdapters } from './src/platform';

const config = createConfig({ serverUrl: SERVER_URL, isRelease: !__DEV__ });

const Root = () => <App adapters={nativeAdapters} config={config} />;

registerBackgroundHandlers({ adapters: nativeAdapters, config });
AppRegistry.registerComponent(appName, () => Root);
