import { createPersistedStore } from './persistence';

/** Settings of this device. They outlast a sign-out. */
export const usePreferenceStore = createPersistedStore('preferences', {
  language: 'system',
  orientation: 'auto',
  hiddenGuideGroupId: null,
});

export const setPreference = (name, value) =>
  usePreferenceStore.setState({ [name]: value });
