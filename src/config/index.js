const SERVER_URL_PATTERN = /^(https?):\/\/[^\s/]+\S*$/;

/** Validates the build's settings. A release build sends tokens and video signalling over HTTPS only. */
export const createConfig = ({ serverUrl = '', isRelease }) => {
  const [, protocol] = SERVER_URL_PATTERN.exec(serverUrl) ?? [];
  if (!protocol) {
    throw new Error(
      `SERVER_URL must be an http(s) URL, got "${serverUrl}". Set it in .env.`,
    );
  }
  if (isRelease && protocol !== 'https') {
    throw new Error(
      `SERVER_URL must use https in a release build, got "${serverUrl}".`,
    );
  }
  return { serverUrl: serverUrl.replace(/\/+$/, '') };
};
