// React Native's URL class does not validate its input.
const HTTPS_URL_PATTERN = /^https:\/\/([^\s/?#@]+\.[^\s/?#@]+)([/?#]\S*)?$/i;

/** Returns the host of `url`, or undefined unless it is an https URL without credentials. */
export const getHttpsHost = url => HTTPS_URL_PATTERN.exec(url)?.[1];

export const buildPhoneUrl = phoneNumber =>
  `tel:${phoneNumber.replace(/[^\d+]/g, '')}`;
