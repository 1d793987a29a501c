const which = require('which');
const { SetupError } = require('./script');
const { loadSettings } = require('./settings');

const CHROMIUM_ARGS = [
  '--use-fake-device-for-media-stream',
  '--use-fake-ui-for-media-stream',
  '--allow-loopback-in-peer-connection',
  '--autoplay-policy=no-user-gesture-required',
  // The omnibox popups would start an extra renderer process for each window.
  '--disable-features=WebRtcHideLocalIpsWithMdns,MediaRouter,WebUIOmniboxPopup,WebUIOmniboxAimPopup',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-gpu',
  '--disable-quic',
  '--disable-sync',
];

function findChromium() {
  const { CHROMIUM_PATH } = loadSettings();
  const commands = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : ['chromium', 'chromium-browser', 'google-chrome'];
  const executablePath = commands
    .map(command => which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new SetupError(
      'Chromium was not found: install it, or set CHROMIUM_PATH in .env.',
    );
  }
  return executablePath;
}

module.exports = { CHROMIUM_ARGS, findChromium };
