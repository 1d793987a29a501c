/**
 * The browser entry point: one simulated device, described by its URL.
 *
 *   name, kind, locale  The device. Each name has its own storage.
 *   platform            android or ios, as reported to the app and the server.
 *   login               A key of dev/demoGroup.json to sign in as.
 *   deny                A permission to refuse; repeatable.
 *   closed              Start with the app closed: only the push handlers run until it is opened.
 *   #fragment           A login reply to use as the session, from the end-to-end tests.
 */
import { AppRegistry } from 'react-native';
import { createConfig } from '@config';
import { registerBackgroundHandlers } from '@controllers/push/background';
import { hydrateStores } from '@store/persistence';
import { setSession, useSessionStore } from '@store/sessionStore';
import App from '../App';
import { name as appName } from '../app.json';
import { waitUntilOpened } from './preview/closedApp';
import { isTokenValid, logInAsDemoMember } from './preview/demoLogin';
import { emulateFontScale } from './preview/fontScale';
import { emulateTextBreakStrategy } from './preview/textBreakStrategy';
import { createStandInAdapters } from './standIns';

const query = new URLSearchParams(location.search);
const device = {
  name: query.get('name') ?? 'Browser',
  kind: query.get('kind') ?? 'phone',
  platform: query.get('platform') ?? 'android',
};

const adapters = createStandInAdapters({
  storagePrefix: `${device.name}:`,
  deviceKind: device.kind,
  deviceName: device.name,
  platform: device.platform,
  locale: query.get('locale') ?? navigator.language,
  deniedPermissions: query.getAll('deny'),
});
const config = createConfig({ serverUrl: location.origin, isRelease: false });

async function signInFromUrl() {
  await hydrateStores(adapters.storage);
  const { token } = useSessionStore.getState();
  if (location.hash) {
    setSession(JSON.parse(decodeURIComponent(location.hash.slice(1))));
    // A reload must restore the stored session, as restarting the app does.
    history.replaceState(null, '', location.pathname + location.search);
  } else if (query.has('login') && !(await isTokenValid(token))) {
    setSession(await logInAsDemoMember(query.get('login'), device));
  }
}

emulateTextBreakStrategy();
// Called by the screenshot captures.
window.setFontScale = emulateFontScale();

await signInFromUrl();
registerBackgroundHandlers({ adapters, config });
if (query.has('closed')) {
  await waitUntilOpened();
}
AppRegistry.registerComponent(appName, () => App);
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('root'),
  initialProps: { adapters, config },
});
