import { create } from 'zustand';
import { createPersistedStore } from './persistence';

const INITIAL_STATE = {
  /** @type {{deviceId: string, keyCode: number, label: string} | null} */
  pairedButton: null,
  /** @type {{pressId: string, pressedAt: number, label: string} | null} */
  pendingPress: null,
};

const INITIAL_FEEDBACK = { isChimePlaying: false, hasSendFailed: false };

export const useButtonStore = createPersistedStore('button', INITIAL_STATE);

export const useButtonFeedbackStore = create(() => INITIAL_FEEDBACK);

export const setChimePlaying = isChimePlaying =>
  useButtonFeedbackStore.setState({ isChimePlaying });

export const clearButtonStores = () => {
  useButtonStore.setState(INITIAL_STATE);
  useButtonFeedbackStore.setState(INITIAL_FEEDBACK);
};
