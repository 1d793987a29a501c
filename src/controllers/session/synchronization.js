import { isConnectionError } from '@api/client';
import { refreshQueries } from '@api/queryClient';
import { refreshRosters } from '@api/rosters';
import { fetchSession, updateAccountLanguage } from '@api/services/auth';
import { refreshCameraSummary } from '@api/services/cameras';
import { updateCachedMembers } from '@api/services/members';
import { subscribeToEvent } from '@api/socket';
import { i18n } from '@i18n';
import { setSession, useSessionStore } from '@store/sessionStore';
import { subscribeToPresence } from './presence';
import { subscribeToResynchronization } from './resynchronization';

// A request renews the session, and an idle TV may make no other.
const SESSION_RENEWAL_INTERVAL_MS = 12 * 60 * 60 * 1000;

/** Keeps the session and the query cache current. Returns the function that stops it. */
export const startSynchronization = ({ crashReporter }) => {
  const storeSession = async request => {
    try {
      const session = await request;
      if (session.sessionId === useSessionStore.getState().sessionId) {
        setSession(session);
      }
    } catch (error) {
      // The next connection refreshes again, and the API client handles a 401.
      if (!isConnectionError(error) && error.status !== 401) {
        crashReporter.recordError(error);
      }
    }
  };

  const refreshSession = () => storeSession(fetchSession());

  const updateMailLanguage = language => {
    const { account } = useSessionStore.getState();
    if (account && account.language !== language) {
      storeSession(updateAccountLanguage(language));
    }
  };

  const renewalTimer = setInterval(refreshSession, SESSION_RENEWAL_INTERVAL_MS);
  i18n.on('languageChanged', updateMailLanguage);
  const unsubscribers = [
    subscribeToEvent('connect', () => {
      refreshSession();
      refreshQueries();
    }),
    // The preceding `resource:change` has already started the refetch of the members.
    subscribeToResynchronization(() => refreshQueries({ fetchStatus: 'idle' })),
    subscribeToEvent('resource:change', ({ resource }) => {
      refreshQueries({ queryKey: [resource] });
      if (resource === 'members') {
        refreshSession();
        refreshRosters();
      }
    }),
    subscribeToPresence(members => {
      updateCachedMembers(members);
      refreshCameraSummary();
    }),
  ];

  return () => {
    clearInterval(renewalTimer);
    i18n.off('languageChanged', updateMailLanguage);
    unsubscribers.forEach(unsubscribe => unsubscribe());
  };
};
