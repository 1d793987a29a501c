import { findFreePort } from '../scripts/lib/network';
import { createLogWriter } from '../scripts/lib/processes';
import { startWebServer } from '../scripts/lib/server';
import {
  answerAsStaff,
  establishCall,
  getHeading,
  openPhoneAndTv,
} from './support/calls';
import { loadApp, VIEWPORTS } from './support/devices';
import { expect, test as base } from './support/fixtures';
import { getButton } from './support/locators';
import {
  expectLiveMedia,
  expectMediaBetween,
  expectMediaReleased,
  expectNoMediaSent,
} from './support/media';
import { goOffline } from './support/states';

function redirectWebSockets(port) {
  window.socketPort = port;
  window.WebSocket = class extends window.WebSocket {
    constructor(url, ...args) {
      super(Object.assign(new URL(url), { port: window.socketPort }), ...args);
    }
  };
}

const test = base.extend({
  /** Starts a further web process on the same database, which a test can stop without affecting other tests. */
  startSocketServer: async ({ openPage, baseURL }, use, testInfo) => {
    const env = { ...process.env, PUBLIC_URL: baseURL };
    const writeLog = createLogWriter(testInfo.outputPath('server.log'));
    const services = [];
    await use(async () => {
      const port = await findFreePort();
      const service = await startWebServer({ env, port, writeLog });
      services.push(service);
      return {
        stop: () => service.stop(),
        async openDevice({ session }, { kind = 'phone' } = {}) {
          const page = await openPage(VIEWPORTS[kind]);
          await page.addInitScript(redirectWebSockets, port);
          await loadApp(page, { session, kind, locale: 'en' });
          return page;
        },
        /** Sends the next reconnection of `page` to this process. */
        redirectDevice: page =>
          page.evaluate(socketPort => {
            window.socketPort = socketPort;
          }, port),
      };
    });
    await Promise.all(services.map(service => service.stop()));
  },
});

test('a server restart does not interrupt the media', async ({
  createGroup,
  startSocketServer,
  t,
}) => {
  const oldServer = await startSocketServer();
  const { phone, tv } = await establishCall({
    createGroup,
    openDevice: oldServer.openDevice,
    t,
  });
  await expectMediaBetween(phone, tv);
  // It boots first, so that its start-up time does not count against the 20 s reconnection period.
  const newServer = await startSocketServer();

  await oldServer.stop();
  await expect(phone.getByText('Reconnecting…')).toBeVisible();
  await expectMediaBetween(phone, tv);
  await Promise.all([phone, tv].map(newServer.redirectDevice));

  await expect(tv.getByText('Reconnecting…')).toBeHidden();
  await expectMediaBetween(phone, tv);
  await getButton(phone, 'Hold').click();
  await expect(getHeading(tv, 'Maria will be right back')).toBeVisible();
});

test('a dropped socket shows "Reconnecting" and the call resumes', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { phone, tv } = await establishCall({ createGroup, openDevice, t });

  const goOnline = await goOffline(phone);
  await expect(phone.getByText('Reconnecting…')).toBeVisible();
  await expect(getButton(phone, 'Hold')).toBeDisabled();
  await goOnline();

  await expect(getButton(phone, 'Hold')).toBeEnabled();
  await expectMediaBetween(phone, tv);
});

test('a call that was hung up while offline stays ended', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { phone, tv } = await establishCall({ createGroup, openDevice, t });
  const goOnline = await goOffline(phone);

  await getButton(phone, 'Hang up').click();
  await expectMediaReleased(phone);
  await goOnline();

  await expectMediaReleased(tv);
  await expectMediaReleased(phone);
});

test('a muted party who restarts the app stays muted', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { phone, tv } = await establishCall({ createGroup, openDevice, t });
  await getButton(phone, 'Mute').click();
  await expect(tv.getByText('No sound')).toBeVisible();

  await phone.reload();

  await expectLiveMedia(phone);
  await expectLiveMedia(tv, { kinds: ['video'] });
  await expect(tv.getByText('No sound')).toBeVisible();
});

test('staff whose socket dropped while ringing can still answer', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { phone, tv, staff } = await openPhoneAndTv(
    { createGroup, openDevice },
    { staffCount: 2 },
  );
  await openDevice(staff[1]);
  await getButton(tv, 'Call').click();
  await expectNoMediaSent(tv, { peerCount: 2 });
  const goOnline = await goOffline(phone);
  await expectNoMediaSent(tv, { peerCount: 1 });
  await goOnline();
  await expect(phone.getByTestId('ringing-notification')).toBeHidden();

  await answerAsStaff(phone, t);

  await expectMediaBetween(phone, tv);
});

test('a failed transport is restarted with new ICE credentials', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { phone, tv } = await establishCall({ createGroup, openDevice, t });
  const readRemoteUsername = () =>
    tv.evaluate(
      () =>
        window.peerConnections[0].remoteDescription.sdp.match(
          /ice-ufrag:(\S+)/,
        )[1],
    );
  // Loopback cannot lose packets, so the state is injected; the restart itself is real.
  const injectConnectionState = state =>
    tv.evaluate(value => {
      const [connection] = window.peerConnections;
      Object.defineProperty(connection, 'connectionState', {
        value,
        configurable: true,
      });
      connection.dispatchEvent(new Event('connectionstatechange'));
    }, state);
  const initialUsername = await readRemoteUsername();

  await injectConnectionState('failed');
  await expect(tv.getByText('Reconnecting…')).toBeVisible();
  await expect.poll(readRemoteUsername).not.toBe(initialUsername);
  await injectConnectionState('connected');

  await expect(tv.getByText('Reconnecting…')).toBeHidden();
  await expectMediaBetween(phone, tv);
});
