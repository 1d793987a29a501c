import { rateQuality } from '@controllers/peer';

const STATISTICS_INTERVAL_MS = 3000;

/** Calls `onSample({ quality, isVideoStalled })` for each interval. Returns the function that stops it. */
export function startQualitySampling(link, { onSample, onError }) {
  let lastSample = null;

  async function sampleStatistics() {
    const previous = lastSample;
    const current = {
      ...(await link.peer.readStatistics()),
      expectsVideo: link.plan.expectsVideo,
    };
    lastSample = current;
    if (previous) {
      onSample({
        quality: rateQuality(previous, current),
        // Android only logs a camera failure, so missing frames are its one symptom.
        isVideoStalled:
          previous.expectsVideo &&
          current.expectsVideo &&
          current.framesDecoded === previous.framesDecoded,
      });
    }
  }

  const timer = setInterval(
    () => sampleStatistics().catch(onError),
    STATISTICS_INTERVAL_MS,
  );
  return () => clearInterval(timer);
}
