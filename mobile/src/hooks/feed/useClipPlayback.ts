import { useRef, useState } from 'react';
import type { VideoPlayerHandle, VideoPlayerProps } from '../../services';
import { useIsScreenVisible } from '../useIsScreenVisible';
import { useClipSource } from './useClipSource';

/** A reloaded source that is not longer than this has no new video. */
const MIN_NEW_VIDEO_SEC = 0.3;

export interface ClipPlayback {
  /** Null until the first URL arrives. `key` changes with each source. */
  player: { key: number; props: VideoPlayerProps } | null;
  status: 'loading' | 'ready' | 'ended' | 'failed';
  hasStarted: boolean;
  isPaused: boolean;
  isMuted: boolean;
  positionSec: number;
  durationSec: number;
  togglePlayback(): void;
  toggleMute(): void;
  seekTo(positionSec: number): void;
  enterFullscreen(): void;
  retry(): void;
}

/** Plays what exists of a clip, and continues into the parts that arrive meanwhile. */
export function useClipPlayback(
  clipKey: string,
  isUploading: boolean,
): ClipPlayback {
  const { source, hasFailed, continueFrom, retry } = useClipSource(
    clipKey,
    isUploading,
  );
  const isVisible = useIsScreenVisible();
  const playerRef = useRef<VideoPlayerHandle>(null);
  const [status, setStatus] = useState<ClipPlayback['status']>('loading');
  const [hasStarted, setHasStarted] = useState(false);
  const [isPaused, setIsPaused] = useState(false);
  const [isMuted, setIsMuted] = useState(false);
  const [positionSec, setPositionSec] = useState(0);
  const [durationSec, setDurationSec] = useState(0);

  function reloadAt(startSec: number): void {
    setStatus('loading');
    continueFrom(startSec);
  }

  function handleEnd(endSec: number): void {
    setPositionSec(endSec);
    if (source?.isPartial) {
      reloadAt(endSec);
    } else {
      setStatus('ended');
      setIsPaused(true);
    }
  }

  function handleLoad(loadedDurationSec: number): void {
    const startSec = source?.startPositionSec ?? 0;
    setDurationSec(loadedDurationSec);
    if (
      startSec > 0 &&
      loadedDurationSec > 0 &&
      loadedDurationSec - startSec < MIN_NEW_VIDEO_SEC
    ) {
      handleEnd(startSec);
    } else {
      setStatus('ready');
    }
  }

  function seekTo(targetSec: number): void {
    playerRef.current?.seekTo(targetSec);
    setPositionSec(targetSec);
    setStatus(current => (current === 'ended' ? 'ready' : current));
  }

  return {
    player: source && {
      key: source.id,
      props: {
        ref: playerRef,
        kind: 'clip',
        uri: source.uri,
        startPositionSec: source.startPositionSec,
        paused: isPaused || !isVisible,
        muted: isMuted,
        onLoad: handleLoad,
        onFirstFrame: () => setHasStarted(true),
        onProgress: setPositionSec,
        onEnd: () => handleEnd(Math.max(positionSec, durationSec)),
        onError: () => reloadAt(positionSec),
      },
    },
    status: hasFailed ? 'failed' : status,
    hasStarted,
    isPaused,
    isMuted,
    positionSec,
    durationSec: Math.max(positionSec, durationSec),
    togglePlayback() {
      if (status === 'ended') {
        seekTo(0);
      }
      setIsPaused(!isPaused);
    },
    toggleMute: () => setIsMuted(!isMuted),
    seekTo,
    enterFullscreen: () => playerRef.current?.enterFullscreen(),
    retry,
  };
}
