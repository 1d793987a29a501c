import { randomUUID } from 'node:crypto';

const replyWithError = (status, code) => ({
  status,
  body: { code, message: code },
});

/** The four account routes over in-memory state. A handler returns `{ status, body }`. */
export function createAccountRoutes() {
  const usersByEmail = new Map();
  const sessionsByToken = new Map();
  const invitesByCode = new Map();

  function createSession(user) {
    const session = { token: randomUUID(), sessionId: randomUUID(), user };
    sessionsByToken.set(session.token, session);
    return session;
  }

  function replyWithLogin(status, { token, sessionId, user }) {
    const { account = null, member = null } = user;
    return { status, body: { token, sessionId, account, member } };
  }

  const createMember = fields => ({
    id: randomUUID(),
    isAdmin: false,
    avatarId: null,
    avatarUrl: null,
    clockStyle: 'digitalDate',
    presence: 'offline',
    status: 'idle',
    ...fields,
  });

  function signUp({ email, password, displayName, language = 'en' }) {
    if (usersByEmail.has(email)) {
      return replyWithError(409, 'email_taken');
    }
    const account = {
      id: randomUUID(),
      email,
      displayName,
      language,
      isEmailConfirmed: false,
    };
    const user = { account, password };
    usersByEmail.set(email, user);
    return replyWithLogin(201, createSession(user));
  }

  function logInWithCode(code) {
    const invite = invitesByCode.get(code);
    if (!invite) {
      return replyWithError(404, 'invalid_code');
    }
    if (invite.role !== 'patient') {
      return replyWithError(409, 'account_required');
    }
    invitesByCode.delete(code);
    return replyWithLogin(200, createSession({ member: createMember(invite) }));
  }

  function logIn({ email, password, code }) {
    if (code) {
      return logInWithCode(code);
    }
    const user = usersByEmail.get(email);
    return user && user.password === password
      ? replyWithLogin(200, createSession(user))
      : replyWithError(401, 'invalid_credentials');
  }

  function createGroup(session) {
    session.user.member = createMember({
      groupId: randomUUID(),
      role: 'staff',
      isAdmin: true,
      displayName: session.user.account.displayName,
    });
    return replyWithLogin(201, session);
  }

  function joinGroup({ code, role }, session) {
    const invite = invitesByCode.get(code);
    if (!invite) {
      return replyWithError(404, 'invalid_code');
    }
    if (invite.role !== role) {
      return replyWithError(409, 'role_mismatch');
    }
    invitesByCode.delete(code);
    const { displayName } = session.user.account;
    session.user.member = createMember({ ...invite, displayName });
    return replyWithLogin(200, session);
  }

  return {
    handleRequest({ path, token, body }) {
      if (path === '/auth/signup') {
        return signUp(body);
      }
      if (path === '/auth/login') {
        return logIn(body);
      }
      const session = sessionsByToken.get(token);
      if (!session) {
        return replyWithError(401, 'unauthorized');
      }
      if (path === '/groups') {
        return createGroup(session);
      }
      if (/^\/groups\/[^/]+\/join$/.test(path)) {
        return joinGroup(body, session);
      }
      return replyWithError(404, 'not_found');
    },

    addInvite(code, { role, displayName, groupId = randomUUID() }) {
      invitesByCode.set(code, { role, displayName, groupId });
    },

    isTokenValid: token => sessionsByToken.has(token),

    revokeSessions: () => sessionsByToken.clear(),
  };
}
