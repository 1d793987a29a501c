import { i18n } from '@i18n';

/** Returns the user's wording for an error's `code`. Technical messages are never shown. */
export const getErrorMessage = error =>
  i18n.t([`errors.${error?.code}`, 'errors.unexpected']);
