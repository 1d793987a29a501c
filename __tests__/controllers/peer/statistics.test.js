import { rateQuality, summarizeStatistics } from '@controllers/peer/statistics';

it('sums the inbound streams and reads the selected candidate pair', () => {
  const report = new Map([
    [
      'video',
      {
        type: 'inbound-rtp',
        framesDecoded: 30,
        packetsReceived: 90,
        packetsLost: 2,
      },
    ],
    ['audio', { type: 'inbound-rtp', packetsReceived: 50, packetsLost: 1 }],
    ['transport', { type: 'transport', selectedCandidatePairId: 'selected' }],
    ['unused', { type: 'candidate-pair', currentRoundTripTime: 2 }],
    ['selected', { type: 'candidate-pair', currentRoundTripTime: 0.08 }],
  ]);

  expect(summarizeStatistics(report)).toEqual({
    framesDecoded: 30,
    packetsReceived: 140,
    packetsLost: 3,
    roundTripMs: 80,
  });
});

it.each([
  ['good', 0, 80],
  ['fair', 5, 80],
  ['fair', 0, 450],
  ['poor', 30, 80],
  ['poor', 0, 900],
])(
  'rates as %s an interval with %i lost packets and a %i ms round trip',
  (expected, lostCount, roundTripMs) => {
    const previous = { packetsReceived: 1000, packetsLost: 500 };
    const current = {
      packetsReceived: 1100,
      packetsLost: 500 + lostCount,
      roundTripMs,
    };

    expect(rateQuality(previous, current)).toBe(expected);
  },
);
