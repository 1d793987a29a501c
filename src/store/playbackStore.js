import { create } from 'zustand';

/** The family video that is playing on the patient's home, and when each last played. */
export const usePlaybackStore = create(() => ({
  playingMessageId: null,
  playedAtByMessageId: {},
}));

export const startPlayback = playingMessageId =>
  usePlaybackStore.setState({ playingMessageId });

/** The video is not recorded as played, so it starts again when the home screen is free. */
export const interruptPlayback = () =>
  usePlaybackStore.setState({ playingMessageId: null });

export const finishPlayback = messageId =>
  usePlaybackStore.setState(({ playedAtByMessageId }) => ({
    playingMessageId: null,
    playedAtByMessageId: { ...playedAtByMessageId, [messageId]: Date.now() },
  }));
