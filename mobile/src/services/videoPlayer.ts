import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface VideoPlayerHandle {
  seekTo(positionSec: number): void;
  enterFullscreen(): void;
}

/** A video surface without controls; screens draw their own. */
export interface VideoPlayerProps {
  ref?: Ref<VideoPlayerHandle>;
  uri: string;
  /** `clip` is an MP4 file, `live` an HLS playlist. */
  kind: 'clip' | 'live';
  paused: boolean;
  muted: boolean;
  startPositionSec?: number;
  onLoad?(durationSec: number): void;
  onFirstFrame?(): void;
  onProgress?(positionSec: number): void;
  onEnd?(): void;
  onError(error: Error): void;
  style?: StyleProp<ViewStyle>;
}
