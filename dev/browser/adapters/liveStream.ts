import { LIVE_HLS_CONFIG } from '@lintel/domain';

/** Plays an HLS playlist in `video`. Returns the function that detaches it. */
export function attachLiveStream(
  video: HTMLVideoElement,
  playlistUrl: string,
  onError: (error: Error) => void,
): () => void {
  // Loaded on demand, so that the app's start does not include a library that phones lack.
  const player = import('hls.js').then(({ default: Hls }) => {
    const hls = new Hls(LIVE_HLS_CONFIG);
    hls.on(
      Hls.Events.ERROR,
      (_event, { fatal, error }) => fatal && onError(error),
    );
    hls.loadSource(playlistUrl);
    hls.attachMedia(video);
    return hls;
  });
  return () => void player.then(hls => hls.destroy());
}
