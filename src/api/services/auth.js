/** @import { AccountDeletion, Login, LoginRequest, PasswordChange, PasswordReset, SignUpRequest } from '../schema' */
import { useMutation } from '@tanstack/react-query';
import { clearSession, setSession } from '@store/sessionStore';
import { apiClient } from '../client';

/** @returns {Promise<Login>} */
export const fetchSession = async () => (await apiClient.get('/auth/me')).data;

/** @returns {Promise<Login>} */
export const updateAccountLanguage = async language =>
  (await apiClient.patch('/auth/me', { language })).data;

/** Revokes the session of `token`, which need not be the current one. */
export const revokeToken = token =>
  apiClient.post('/auth/logout', undefined, {
    headers: { Authorization: `Bearer ${token}` },
    // A 401 means that it is already revoked; as an error it would end the current session.
    validateStatus: status => (status >= 200 && status < 300) || status === 401,
  });

const useSessionMutation = path =>
  useMutation({
    /** @param {LoginRequest | PasswordReset | SignUpRequest} body */
    mutationFn: async body => (await apiClient.post(path, body)).data,
    onSuccess: setSession,
    // The variables hold a password.
    gcTime: 0,
  });

export const useSignIn = () => useSessionMutation('/auth/login');

export const useSignUp = () => useSessionMutation('/auth/signup');

export const useResetPassword = () =>
  useSessionMutation('/auth/password-reset');

export const useRequestResetCode = () =>
  useMutation({
    mutationFn: email => apiClient.post('/auth/reset-codes', { email }),
  });

export const useResendConfirmation = () =>
  useMutation({ mutationFn: () => apiClient.post('/auth/confirmation-mail') });

export const useChangePassword = () =>
  useMutation({
    /** @param {PasswordChange} body */
    mutationFn: body => apiClient.put('/auth/password', body),
    gcTime: 0,
  });

export const useDeleteAccount = () =>
  useMutation({
    /** @param {AccountDeletion} body */
    mutationFn: body => apiClient.post('/auth/account-deletion', body),
    onSuccess: clearSession,
    gcTime: 0,
  });
