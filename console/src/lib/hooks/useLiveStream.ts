import { LIVE_HLS_CONFIG, SECOND_MS } from '@lintel/domain';
import Hls from 'hls.js';
import {
  type RefObject,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';

/** Every failure, from a decoder error to a stream that has ended, shows as a stall. */
const STALL_TIMEOUT_MS = 6 * SECOND_MS;
const START_TIMEOUT_MS = 15 * SECOND_MS;

export function useLiveStream(
  playlistUrl: string,
  onStall: () => void,
): { videoRef: RefObject<HTMLVideoElement | null>; isPlaying: boolean } {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [isPlaying, setIsPlaying] = useState(false);
  const reportStall = useEffectEvent(onStall);

  useEffect(() => {
    const video = videoRef.current;
    if (!video) {
      return;
    }
    let stallTimer = setTimeout(() => reportStall(), START_TIMEOUT_MS);
    const controller = new AbortController();
    const { signal } = controller;

    const trackProgress = (): void => {
      setIsPlaying(!video.paused && video.readyState >= video.HAVE_FUTURE_DATA);
      clearTimeout(stallTimer);
      stallTimer = setTimeout(() => reportStall(), STALL_TIMEOUT_MS);
    };
    video.addEventListener('timeupdate', trackProgress, { signal });
    video.addEventListener('waiting', () => setIsPlaying(false), { signal });

    const hls = new Hls(LIVE_HLS_CONFIG);
    hls.loadSource(playlistUrl);
    hls.attachMedia(video);
    return () => {
      controller.abort();
      clearTimeout(stallTimer);
      hls.destroy();
    };
  }, [playlistUrl]);

  return { videoRef, isPlaying };
}
