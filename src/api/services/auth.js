/** @import { AccountDeletion, Login, LoginRequest, PasswordChange, PasswordReset, SignUpRequest } from '../schema' */
import { useMutation } from '@tanstack/react-query';
import { clearSession, setSession } from '@store/sessionStore';
import { apiClient, getAuthorizationHeaders } from '../client';

/** @returns {Promise<Login>} */
export const fetchSession = async () => (await apiClient.get('/auth/me')).data;

/** @returns {Promise<Login>} */
export const updateAccountLanguage = async language =>
  (await apiClient.patch('/auth/me', { language })).data;

/** Reads the token at once, so that the caller can clear the session without waiting. */
export const revokeCurrentSession = () =>
  apiClient.post('/auth/logout', undefined, {
    headers: getAuthorizationHeaders(),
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
