import { expect } from '@playwright/test';

const MEDIA_TIMEOUT_MS = 30_000;
const SAMPLE_INTERVAL_MS = 700;
const RECEIVE_COUNTERS = { video: 'framesDecoded', audio: 'audioEnergy' };

/** Returns the cumulative counters of each connected peer connection of `page`. */
export function readPeerStatistics(page) {
  return page.evaluate(() => {
    async function readCounters(connection) {
      const report = await connection.getStats();
      const listEntries = type =>
        [...report.values()].filter(entry => entry.type === type);
      const sumField = (type, field) =>
        listEntries(type).reduce((sum, entry) => sum + (entry[field] ?? 0), 0);
      const pair = report.get(
        listEntries('transport')[0]?.selectedCandidatePairId,
      );
      return {
        index: window.peerConnections.indexOf(connection),
        framesDecoded: sumField('inbound-rtp', 'framesDecoded'),
        audioEnergy: sumField('inbound-rtp', 'totalAudioEnergy'),
        framesSent: sumField('outbound-rtp', 'framesSent'),
        audioPacketsSent:
          listEntries('outbound-rtp').find(({ kind }) => kind === 'audio')
            ?.packetsSent ?? 0,
        localCandidateType: report.get(pair?.localCandidateId)?.candidateType,
      };
    }
    return Promise.all(
      window.peerConnections
        .filter(({ connectionState }) => connectionState === 'connected')
        .map(readCounters),
    );
  });
}

/** Returns, for each connection, those of `counters` that grew during one sample interval. */
async function listGrowingCounters(page, counters) {
  const firstSample = await readPeerStatistics(page);
  await page.waitForTimeout(SAMPLE_INTERVAL_MS);
  const secondSample = await readPeerStatistics(page);
  return secondSample.map(current => {
    const previous = firstSample.find(({ index }) => index === current.index);
    return counters.filter(
      counter => current[counter] > (previous?.[counter] ?? 0),
    );
  });
}

/** Waits until `page` has `peerCount` connections and decodes exactly `kinds` on each. */
export async function expectLiveMedia(
  page,
  { peerCount = 1, kinds = ['video', 'audio'] } = {},
) {
  const expectedCounters = kinds.map(kind => RECEIVE_COUNTERS[kind]);
  await expect
    .poll(() => listGrowingCounters(page, Object.values(RECEIVE_COUNTERS)), {
      timeout: MEDIA_TIMEOUT_MS,
    })
    .toEqual(Array(peerCount).fill(expectedCounters));
}

/** Waits until each of `pages` decodes video and audio from every other one. */
export async function expectMediaBetween(...pages) {
  await Promise.all(
    pages.map(page => expectLiveMedia(page, { peerCount: pages.length - 1 })),
  );
}

/** Waits until `page` has `peerCount` connections and sends no frame or audio packet on any. */
export async function expectNoMediaSent(page, { peerCount = 1 } = {}) {
  await expect
    .poll(() => listGrowingCounters(page, ['framesSent', 'audioPacketsSent']), {
      timeout: MEDIA_TIMEOUT_MS,
    })
    .toEqual(Array(peerCount).fill([]));
}

/** Waits until `page` has closed every connection, the camera and the microphone. */
export async function expectMediaReleased(page) {
  const countOpenResources = () => ({
    connectionCount: window.peerConnections.filter(
      ({ connectionState }) => connectionState !== 'closed',
    ).length,
    trackCount: window.standInMedia.capturedTracks.filter(
      ({ readyState }) => readyState === 'live',
    ).length,
  });
  await expect
    .poll(() => page.evaluate(countOpenResources))
    .toEqual({ connectionCount: 0, trackCount: 0 });
}

/** Changes the simulated hardware: `missingKinds`, `cameraCount` or `cameraStartDelayMs`. */
export function configureMediaHardware(page, hardware) {
  return page.evaluate(changes => {
    Object.assign(window.standInMedia, changes);
  }, hardware);
}
