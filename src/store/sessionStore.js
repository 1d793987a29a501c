import { createPersistedStore } from './persistence';

const SIGNED_OUT = {
  token: null,
  sessionId: null,
  member: null,
  account: null,
};

export const useSessionStore = createPersistedStore('session', SIGNED_OUT);

export const useCurrentMember = () => useSessionStore(state => state.member);

export const setSession = ({ token, sessionId, member, account }) =>
  useSessionStore.setState({ token, sessionId, member, account });

export const clearSession = () => useSessionStore.setState(SIGNED_OUT);
