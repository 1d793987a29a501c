import { notifyManager } from '@tanstack/react-query';
import { act, cleanup, configure } from '@testing-library/react-native';
import { queryClient } from '@api/queryClient';
import { applyLanguage } from '@i18n';
import { useAlertStore } from '@store/alertStore';
import { useButtonFeedbackStore, useButtonStore } from '@store/buttonStore';
import { useConnectionStore } from '@store/connectionStore';
import { useDialogStore } from '@store/dialogStore';
import { usePreferenceStore } from '@store/preferenceStore';
import { useRevocationStore } from '@store/revocationStore';
import { useSessionStore } from '@store/sessionStore';
import { useToastStore } from '@store/toastStore';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList renders only the rows that fit its measured size, which is zero under Jest.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureList = () => ({ x: 0, y: 0, width: 400, height: 900 });
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: measureList,
    measureFirstChildLayout: measureList,
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 60 }),
  };
});

// The default of one second is too short for a first render on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

// Garbage collection timers would keep the Jest process alive.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});
notifyManager.setNotifyFunction(notify =>
  act(() => {
    notify();
  }),
);

const SHARED_STORES = [
  useAlertStore,
  useButtonFeedbackStore,
  useButtonStore,
  useConnectionStore,
  useDialogStore,
  usePreferenceStore,
  useRevocationStore,
  useSessionStore,
  useToastStore,
];

afterEach(() => {
  cleanup();
  SHARED_STORES.forEach(store => store.setState(store.getInitialState(), true));
  queryClient.clear();
  applyLanguage('en');
});
