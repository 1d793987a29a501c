import { AppState } from 'react-native';
import { focusManager } from '@tanstack/react-query';
import { configureApiClient } from '@api/client';
import { restoreQueryCache } from '@api/queryClient';
import { reconnectNow } from '@api/socket';
import { applyLanguage } from '@i18n';
import { useConnectionStore } from '@store/connectionStore';
import { hydrateStores } from '@store/persistence';
import { usePreferenceStore } from '@store/preferenceStore';
import { setUses24HourClock } from '@utils/time';
import { createControllers } from './index';
import { endRevokedSession } from './session';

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

/** Makes `create` run once for each `adapters` object. */
const memoizeByAdapters = create => {
  const results = new WeakMap();
  return dependencies => {
    if (!results.has(dependencies.adapters)) {
      results.set(dependencies.adapters, create(dependencies));
    }
    return results.get(dependencies.adapters);
  };
};

/** Loads saved state and configures the API client without connecting, as a background task needs. */
export const prepareRuntime = memoizeByAdapters(
  async ({ adapters, config }) => {
    configureApiClient({ serverUrl: config.serverUrl });
    await Promise.all([
      hydrateStores(adapters.storage),
      // The persister discards an unreadable cache; the app starts without it.
      restoreQueryCache(adapters.storage).catch(
        adapters.crashReporter.recordError,
      ),
    ]);
    observeDevice(adapters);
  },
);

/**
 * Returns `{controllers, ready}`, starting them on the first call. Android unmounts React when
 * it destroys the Activity, so the socket and calls live here instead of in a component.
 */
export const getRuntime = memoizeByAdapters(dependencies => {
  const controllers = createControllers(dependencies);
  const ready = prepareRuntime(dependencies).then(() => {
    // Only running controllers clear a member's data, so an earlier 401 does not end the session.
    configureApiClient({
      serverUrl: dependencies.config.serverUrl,
      onUnauthorized: endRevokedSession,
    });
    controllers.session.start();
  });
  return { controllers, ready };
});
