import { createPersistedStore } from './persistence';

/** Tokens of sessions that ended on this device, and that the server has not yet revoked. */
export const useRevocationStore = createPersistedStore('revocations', {
  pendingTokens: [],
});

export const addPendingToken = token =>
  useRevocationStore.setState(({ pendingTokens }) => ({
    pendingTokens: [...pendingTokens, token],
  }));

export const removePendingToken = revokedToken =>
  useRevocationStore.setState(({ pendingTokens }) => ({
    pendingTokens: pendingTokens.filter(token => token !== revokedToken),
  }));
