/** The hls.js configuration of every browser player of Lintel's live video. */
export const LIVE_HLS_CONFIG = {
  lowLatencyMode: true,
  // Without it, hls.js never recovers the delay that a stall has added.
  maxLiveSyncPlaybackRate: 1.5,
  backBufferLength: 10,
  // Fragmented MP4 is passed through, so a worker would only add its start-up time.
  enableWorker: false,
};
