import { addVideoBitrates } from '@controllers/call/videoBitrates';

const BITRATES = 'x-google-start-bitrate=800;x-google-max-bitrate=2500';

it.each([
  [
    'gives a video codec without parameters a line of its own',
    ['a=rtpmap:96 VP8/90000', 'a=rtcp-fb:96 nack'],
    ['a=rtpmap:96 VP8/90000', `a=fmtp:96 ${BITRATES}`, 'a=rtcp-fb:96 nack'],
  ],
  [
    "keeps a video codec's parameters",
    ['a=rtpmap:102 H264/90000', 'a=fmtp:102 packetization-mode=1'],
    ['a=rtpmap:102 H264/90000', `a=fmtp:102 ${BITRATES};packetization-mode=1`],
  ],
])('%s', (_name, lines, expectedLines) => {
  expect(addVideoBitrates(lines.join('\r\n')).split('\r\n')).toEqual(
    expectedLines,
  );
});

it.each([
  ['audio', 'a=rtpmap:111 opus/48000/2\r\na=fmtp:111 useinbandfec=1\r\n'],
  ['retransmission', 'a=rtpmap:97 rtx/90000\r\na=fmtp:97 apt=96\r\n'],
])('leaves %s unchanged', (_name, sdp) => {
  expect(addVideoBitrates(sdp)).toBe(sdp);
});
