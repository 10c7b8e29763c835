import { SECOND_MS } from '@lintel/domain';
import { useNavigation } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  type ReactElement,
} from 'react';
import Video, {
  type BufferConfig,
  type OnVideoErrorData,
  type ReactVideoSource,
  type VideoRef,
} from 'react-native-video';
import type { VideoPlayerProps } from '../src/services';
import { setAudioPurposeActive } from './audio/audioSession';

// ExoPlayer's default start buffer is longer than the playlist's hold-back.
const LIVE_BUFFER_CONFIG: BufferConfig = {
  bufferForPlaybackMs: 300,
  bufferForPlaybackAfterRebufferMs: 600,
  live: { maxPlaybackSpeed: 1.1 },
};

function toPlaybackError({ error }: OnVideoErrorData): Error {
  return new Error(
    `Playback failed with code ${error.errorCode ?? error.code}.`,
  );
}

function useLiveAudioSession(isLive: boolean): void {
  useEffect(() => {
    if (!isLive) {
      return undefined;
    }
    // iOS rejects both calls during a phone call. The video then plays without sound.
    setAudioPurposeActive('listen', true).catch(() => {});
    return () => {
      setAudioPurposeActive('listen', false).catch(() => {});
    };
  }, [isLive]);
}

export function VideoPlayer({
  ref,
  uri,
  kind,
  paused,
  muted,
  startPositionSec = 0,
  style,
  ...handlers
}: VideoPlayerProps): ReactElement {
  const isLive = kind === 'live';
  const videoRef = useRef<VideoRef>(null);
  const navigation = useNavigation();
  const source = useMemo<ReactVideoSource>(
    () =>
      isLive
        ? { uri, type: 'm3u8', bufferConfig: LIVE_BUFFER_CONFIG }
        : { uri, startPosition: Math.round(startPositionSec * SECOND_MS) },
    [uri, isLive, startPositionSec],
  );

  // The system's full-screen player covers the screen that a notification opens. It also stays
  // open, without video, when this view is replaced after the end of its source or an error.
  const exitFullscreen = useCallback(
    () => videoRef.current?.setFullScreen(false),
    [],
  );
  useEffect(
    () => navigation.addListener('blur', exitFullscreen),
    [navigation, exitFullscreen],
  );

  useLiveAudioSession(isLive);
  useImperativeHandle(ref, () => ({
    seekTo: positionSec => videoRef.current?.seek(positionSec),
    enterFullscreen: () => videoRef.current?.setFullScreen(true),
  }));

  return (
    <Video
      ref={videoRef}
      source={source}
      style={style}
      paused={paused}
      muted={muted}
      resizeMode="contain"
      // Android refuses audio focus during a phone call, and the library would then not play.
      disableFocus
      ignoreSilentSwitch="ignore"
      // The library would reset the category to playback as soon as the microphone changes it.
      disableAudioSessionManagement={isLive}
      // On iOS the library would pause under a prompt or Control Center, and never resume.
      playWhenInactive
      allowsExternalPlayback={false}
      // Android reports both as negative while a fragmented MP4's duration is unknown.
      onLoad={({ duration }) => handlers.onLoad?.(Math.max(duration, 0))}
      onProgress={({ currentTime }) =>
        handlers.onProgress?.(Math.max(currentTime, 0))
      }
      onReadyForDisplay={() => handlers.onFirstFrame?.()}
      onEnd={() => {
        exitFullscreen();
        handlers.onEnd?.();
      }}
      onError={event => {
        exitFullscreen();
        handlers.onError(toPlaybackError(event));
      }}
      // The full-screen controls pause and resume without changing `paused`.
      onFullscreenPlayerDidDismiss={() =>
        paused ? videoRef.current?.pause() : videoRef.current?.resume()
      }
    />
  );
}
