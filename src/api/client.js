import axios from 'axios';
import { useConnectionStore } from '@store/connectionStore';
import { useSessionStore } from '@store/sessionStore';
import { ApiError } from './ApiError';

export { ApiError, isConnectionError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

export const apiClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

let handleUnauthorized;

export const configureApiClient = ({ serverUrl, onUnauthorized }) => {
  apiClient.defaults.baseURL = serverUrl;
  handleUnauthorized = onUnauthorized;
};

/** Returns the absolute URL of a server path. An absolute URL is returned unchanged. */
export const resolveServerUrl = (path, params) =>
  apiClient.getUri({ url: path, params });

export const getAuthorizationHeaders = () => {
  const { token } = useSessionStore.getState();
  return token ? { Authorization: `Bearer ${token}` } : {};
};

const convertError = ({ code, message, response }) => {
  if (!response) {
    return new ApiError({
      code: code === 'ETIMEDOUT' ? 'timeout' : 'offline',
      message,
    });
  }
  const { data, status } = response;
  // A response without our error body comes from a proxy in front of the server.
  return data?.code
    ? new ApiError({ ...data, status })
    : new ApiError({
        code: status >= 500 ? 'unavailable' : 'unexpected',
        message,
        status,
      });
};

apiClient.interceptors.request.use(request => {
  request.headers.set(getAuthorizationHeaders(), false);
  request.sessionId = useSessionStore.getState().sessionId;
  return request;
});

apiClient.interceptors.response.use(
  response => {
    useConnectionStore.setState({ hasRequestFailed: false });
    return response;
  },
  error => {
    if (axios.isCancel(error) || !axios.isAxiosError(error)) {
      throw error;
    }
    const apiError = convertError(error);
    useConnectionStore.setState({
      hasRequestFailed: apiError.code === 'offline',
    });
    // A late 401 for an earlier session must not end the current one.
    const { sessionId } = error.config;
    if (
      apiError.status === 401 &&
      sessionId &&
      sessionId === useSessionStore.getState().sessionId
    ) {
      handleUnauthorized?.();
    }
    throw apiError;
  },
);
