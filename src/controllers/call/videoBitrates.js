/** Below 500, libwebrtc drops a phone's first frames, and restarts its encoder at a lower resolution for each. */
const START_KBPS = 800;
/**
 * Equals libwebrtc's limit for a phone's 960×720. Without an explicit limit, an encoder
 * has no bitrate until its first frame, which it drops.
 */
const MAX_KBPS = 2500;
const BITRATE_PARAMETERS = `x-google-start-bitrate=${START_KBPS};x-google-max-bitrate=${MAX_KBPS}`;

const VIDEO_CODEC_LINE = /^a=rtpmap:(\d+) (?:VP8|VP9|AV1|H264|H265)\/90000/gm;

/**
 * Adds the bitrates to each video codec of `sdp`, a remote description. They apply to the
 * local encoder, and `RTCRtpSender.setParameters` has no start bitrate.
 */
export function addVideoBitrates(sdp) {
  return [...sdp.matchAll(VIDEO_CODEC_LINE)].reduce(
    (result, [codecLine, payloadType]) => {
      const prefix = `a=fmtp:${payloadType} `;
      return result.includes(prefix)
        ? result.replace(prefix, `${prefix}${BITRATE_PARAMETERS};`)
        : result.replace(
            codecLine,
            `${codecLine}\r\n${prefix}${BITRATE_PARAMETERS}`,
          );
    },
    sdp,
  );
}
