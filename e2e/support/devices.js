import { expect } from '@playwright/test';
import {
  closeWebSocketsWhenOffline,
  instrumentPeerConnections,
} from './pageScripts';

export const VIEWPORTS = {
  small: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  landscape: { width: 844, height: 390 },
  tv: { width: 960, height: 540 },
};

export const DEVICE_NAMES = { phone: 'Pixel 9', tv: 'Living room TV' };
const SOCKET_IO_CONNECT_PACKET = /^40/;

/** Opens a blank page in a new browser context, which has its own storage. */
export async function createPage(browser, { viewport, iceTransportPolicy }) {
  const context = await browser.newContext({
    viewport,
    permissions: ['camera', 'microphone', 'clipboard-read', 'clipboard-write'],
  });
  await context.addInitScript(instrumentPeerConnections, iceTransportPolicy);
  await context.addInitScript(closeWebSocketsWhenOffline);
  return context.newPage();
}

/** Resolves once the server has accepted `expectedCount` sockets that `page` opens from now on. */
export async function waitForSocketConnections(page, expectedCount) {
  let connectionCount = 0;
  page.on('websocket', socket =>
    socket.on('framereceived', ({ payload }) => {
      if (SOCKET_IO_CONNECT_PACKET.test(payload)) {
        connectionCount++;
      }
    }),
  );
  await expect
    .poll(() => connectionCount, {
      message: 'accepted socket connections',
      intervals: [50],
      timeout: 45_000,
    })
    .toBeGreaterThanOrEqual(expectedCount);
}

/** Loads the app. With a member's `session`, resolves once the device is online. */
export async function loadApp(
  page,
  {
    session,
    kind,
    name = DEVICE_NAMES[kind],
    platform = 'android',
    locale,
    deniedPermissions = [],
  },
) {
  const query = new URLSearchParams([
    ...Object.entries({ kind, name, platform, locale }),
    ...deniedPermissions.map(permission => ['deny', permission]),
  ]);
  const fragment = session ? encodeURIComponent(JSON.stringify(session)) : '';
  await Promise.all([
    session?.member && waitForSocketConnections(page, 1),
    page.goto(`/preview/device.html?${query}#${fragment}`),
  ]);
}
