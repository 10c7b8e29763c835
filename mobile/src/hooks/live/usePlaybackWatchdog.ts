import { SECOND_MS } from '@lintel/domain';
import { useEffect, useRef } from 'react';
import type { PlayerEvent } from '../../utils/live/streamState';

const FIRST_FRAME_TIMEOUT_SEC = 15;

/** Summed over the session, because a player resumes that far behind the live edge. */
const MAX_STALLED_SEC = 6;

/**
 * Derives a live player's state from its position, since a player whose link drops
 * often shows its last frame without an error. Returns the player's `onProgress` handler.
 */
export function usePlaybackWatchdog(
  onEvent: (event: PlayerEvent) => void,
): (positionSec: number) => void {
  const playbackRef = useRef({
    positionSec: null as number | null,
    isPlaying: false,
    hasAdvanced: false,
    remainingSec: FIRST_FRAME_TIMEOUT_SEC,
  });

  useEffect(() => {
    const timer = setInterval(() => {
      const playback = playbackRef.current;
      if (playback.hasAdvanced) {
        playback.hasAdvanced = false;
        return;
      }
      playback.remainingSec -= 1;
      if (playback.remainingSec === 0) {
        onEvent({ type: 'stalled' });
      } else if (playback.isPlaying) {
        playback.isPlaying = false;
        onEvent({ type: 'buffering' });
      }
    }, SECOND_MS);
    return () => clearInterval(timer);
  }, [onEvent]);

  return positionSec => {
    const playback = playbackRef.current;
    const previousPositionSec = playback.positionSec;
    playback.positionSec = positionSec;
    // The first report can come from the seek to the live edge, before any frame.
    if (previousPositionSec === null || previousPositionSec === positionSec) {
      return;
    }
    playback.hasAdvanced = true;
    playback.remainingSec = Math.min(playback.remainingSec, MAX_STALLED_SEC);
    if (!playback.isPlaying) {
      playback.isPlaying = true;
      onEvent({ type: 'playing' });
    }
  };
}
