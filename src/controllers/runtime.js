import { AppState } from 'react-native';
import { focusManager } from '@tanstack/react-query';
import { restoreQueryCache } from '@api/queryClient';
import { reconnectNow } from '@api/socket';
import { applyLanguage } from '@i18n';
import { useConnectionStore } from '@store/connectionStore';
import { hydrateStores } from '@store/persistence';
import { usePreferenceStore } from '@store/preferenceStore';
import { setUses24HourClock } from '@utils/time';
import { createControllers } from './index';

const runtimeByAdapters = new WeakMap();

const observeDevice = ({ connectivity, deviceInfo }) => {
  const applyLocale = () => {
    const { language } = usePreferenceStore.getState();
    setUses24HourClock(deviceInfo.uses24HourClock());
    applyLanguage(language === 'system' ? deviceInfo.getLocale() : language);
  };

  applyLocale();
  usePreferenceStore.subscribe(applyLocale);

  AppState.addEventListener('change', appState => {
    focusManager.setFocused(appState === 'active');
    if (appState === 'active') {
      applyLocale();
      reconnectNow();
    }
  });

  connectivity.subscribe(hasNetwork => {
    const isRestored = hasNetwork && !useConnectionStore.getState().hasNetwork;
    useConnectionStore.setState({ hasNetwork });
    if (isRestored) {
      reconnectNow();
    }
  });
};

const startRuntime = async (adapters, controllers) => {
  await Promise.all([
    hydrateStores(adapters.storage),
    // The persister discards an unreadable cache; the app starts without it.
    restoreQueryCache(adapters.storage).catch(
      adapters.crashReporter.recordError,
    ),
  ]);
  observeDevice(adapters);
  controllers.session.start();
};

/**
 * Returns `{controllers, ready}`, starting them on the first call. Android unmounts React when
 * it destroys the Activity, so the socket and calls live here instead of in a component.
 */
export const getRuntime = ({ adapters, config }) => {
  if (!runtimeByAdapters.has(adapters)) {
    const controllers = createControllers({ adapters, config });
    runtimeByAdapters.set(adapters, {
      controllers,
      ready: startRuntime(adapters, controllers),
    });
  }
  return runtimeByAdapters.get(adapters);
};
