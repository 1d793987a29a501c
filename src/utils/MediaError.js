/** A failure on the device. `code` selects the user's wording, as an ApiError's does. */
export class MediaError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'MediaError';
    this.code = code;
  }
}
