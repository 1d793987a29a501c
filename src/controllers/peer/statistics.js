const QUALITY_LIMITS = [
  { quality: 'good', maxLossRatio: 0.03, maxRoundTripMs: 300 },
  { quality: 'fair', maxLossRatio: 0.1, maxRoundTripMs: 600 },
];

const sumField = (entries, field) =>
  entries.reduce((sum, entry) => sum + (entry[field] ?? 0), 0);

/** Reduces an RTCStatsReport to cumulative inbound counters and the current round-trip time. */
export function summarizeStatistics(report) {
  const entries = [...report.values()];
  const inboundStreams = entries.filter(({ type }) => type === 'inbound-rtp');
  const transport = entries.find(({ type }) => type === 'transport');
  const candidatePair = report.get(transport?.selectedCandidatePairId);
  return {
    framesDecoded: sumField(inboundStreams, 'framesDecoded'),
    packetsReceived: sumField(inboundStreams, 'packetsReceived'),
    packetsLost: sumField(inboundStreams, 'packetsLost'),
    roundTripMs: (candidatePair?.currentRoundTripTime ?? 0) * 1000,
  };
}

/** Rates the interval between two summaries as 'good', 'fair' or 'poor'. */
export function rateQuality(previous, current) {
  const lostCount = current.packetsLost - previous.packetsLost;
  const receivedCount = current.packetsReceived - previous.packetsReceived;
  const lossRatio = lostCount / Math.max(lostCount + receivedCount, 1);
  const limit = QUALITY_LIMITS.find(
    ({ maxLossRatio, maxRoundTripMs }) =>
      lossRatio <= maxLossRatio && current.roundTripMs <= maxRoundTripMs,
  );
  return limit?.quality ?? 'poor';
}
