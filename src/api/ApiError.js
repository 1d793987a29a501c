/** A failed request or command. `code` is the server's, or `offline` or `timeout`. */
export class ApiError extends Error {
  constructor({ code, message, status = null, fields = {} }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = fields;
  }
}

/** Returns whether the server gave no answer, so that the same request may succeed later. */
export const isConnectionError = error =>
  error instanceof ApiError &&
  ['offline', 'timeout', 'unavailable'].includes(error.code);
