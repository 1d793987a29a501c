// Each function puts a page into a state and returns an async function that undoes it.

/** `path` is a pathname prefix or a RegExp that is tested against the pathname. */
async function interceptRequests(page, path, handler) {
  const matchUrl = ({ pathname }) =>
    path instanceof RegExp ? path.test(pathname) : pathname.startsWith(path);
  await page.route(matchUrl, handler);
  return () => page.unroute(matchUrl, handler);
}

/** Leaves matching requests pending, for loading states. Undoing lets them through. */
export async function stallRequests(page, path) {
  const pendingRoutes = [];
  const stopIntercepting = await interceptRequests(page, path, route => {
    pendingRoutes.push(route);
  });
  return async () => {
    await Promise.all(pendingRoutes.map(route => route.continue()));
    await stopIntercepting();
  };
}

/** Answers matching requests with a server error, for error states. */
export function failRequests(page, path) {
  return interceptRequests(page, path, route =>
    route.fulfill({
      status: 500,
      json: { code: 'internal_server_error', message: 'Injected failure.' },
    }),
  );
}

/** Overrides fields of every WebRTC statistics entry of `type`. Loopback has no loss or delay of its own. */
export async function overrideStatistics(page, type, fields) {
  await page.evaluate(
    override => {
      for (const connection of window.peerConnections) {
        connection.getStats = async () => {
          const report =
            await RTCPeerConnection.prototype.getStats.call(connection);
          return new Map(
            [...report].map(([id, entry]) => [
              id,
              entry.type === override.type ? { ...entry, ...override } : entry,
            ]),
          );
        };
      }
    },
    { type, ...fields },
  );
  return () =>
    page.evaluate(() =>
      window.peerConnections.forEach(connection => delete connection.getStats),
    );
}

/** Defers new timeouts of exactly `delayMs`, so that a state which ends by itself stays. Undoing runs them. */
export async function deferTimeouts(page, delayMs) {
  const runDeferredCallbacks = await page.evaluateHandle(deferredDelayMs => {
    const originalSetTimeout = window.setTimeout;
    const callbacks = [];
    window.setTimeout = (callback, timeoutMs, ...callbackArguments) => {
      if (timeoutMs !== deferredDelayMs) {
        return originalSetTimeout(callback, timeoutMs, ...callbackArguments);
      }
      return originalSetTimeout(() => callbacks.push(callback));
    };
    return () => {
      window.setTimeout = originalSetTimeout;
      callbacks.forEach(callback => callback());
    };
  }, delayMs);
  return () => runDeferredCallbacks.evaluate(run => run());
}

/** Cuts the device's HTTP and socket connections. Established media keeps flowing. */
export async function goOffline(page) {
  await page.context().setOffline(true);
  return () => page.context().setOffline(false);
}
