import { create } from 'zustand';

export const INITIAL_PEER_STATUS = {
  /** 'connecting', 'connected' or 'reconnecting'. */
  state: 'connecting',
  /** 'good', 'fair' or 'poor'. */
  quality: 'good',
  videoTrack: null,
  isVideoStalled: false,
};

export const useCallMediaStore = create(() => ({
  localMedia: {
    videoTrack: null,
    audioTrack: null,
    videoFailure: null,
    audioFailure: null,
    facingMode: 'user',
  },
  /** The status of each peer connection, by `getPeerKey`. */
  peers: {},
}));

export const getPeerKey = (callId, sessionId) => `${callId}:${sessionId}`;

export const updatePeerStatus = (key, changes) =>
  useCallMediaStore.setState(({ peers }) => ({
    peers: {
      ...peers,
      [key]: { ...INITIAL_PEER_STATUS, ...peers[key], ...changes },
    },
  }));

export const removePeerStatus = key =>
  useCallMediaStore.setState(({ peers: { [key]: removed, ...peers } }) => ({
    peers,
  }));

export const selectPeerStatus = ({ peers }, call, participant) =>
  peers[getPeerKey(call.id, participant.sessionId)] ?? INITIAL_PEER_STATUS;

export const selectIsMediaConnected = (state, call) =>
  call.joinedOthers.some(
    participant =>
      selectPeerStatus(state, call, participant).state === 'connected',
  );
