import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
} from 'react';
import { View } from 'react-native';
import type { VideoPlayerProps } from '../../../mobile/src/services';
import { attachLiveStream } from './liveStream';

async function startPlayback(video: HTMLVideoElement): Promise<void> {
  try {
    await video.play();
  } catch (error) {
    // Browsers refuse sound before the first interaction. Other failures raise `error` events.
    if (
      error instanceof DOMException &&
      error.name === 'NotAllowedError' &&
      !video.muted
    ) {
      video.muted = true;
      await startPlayback(video);
    }
  }
}

export function VideoPlayer({
  ref,
  uri,
  kind,
  paused,
  muted,
  startPositionSec,
  style,
  ...handlers
}: VideoPlayerProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(handlers.onError);

  useImperativeHandle(ref, () => ({
    seekTo(positionSec) {
      videoRef.current!.currentTime = positionSec;
    },
    enterFullscreen: () => void videoRef.current!.requestFullscreen(),
  }));

  useEffect(() => {
    const video = videoRef.current!;
    if (kind === 'live') {
      return attachLiveStream(video, uri, error => reportError(error));
    }
    video.src = uri;
  }, [kind, uri]);

  useEffect(() => {
    if (paused) {
      videoRef.current!.pause();
    } else {
      void startPlayback(videoRef.current!);
    }
  }, [paused]);

  return (
    <View style={style}>
      <video
        ref={videoRef}
        className="fill-parent"
        playsInline
        muted={muted}
        onLoadedMetadata={({ currentTarget: video }) => {
          if (startPositionSec) {
            video.currentTime = startPositionSec;
          }
          if (!paused) {
            void startPlayback(video);
          }
          handlers.onLoad?.(video.duration);
        }}
        onLoadedData={() => handlers.onFirstFrame?.()}
        onTimeUpdate={({ currentTarget: video }) =>
          video.readyState > 0 && handlers.onProgress?.(video.currentTime)
        }
        onEnded={() => handlers.onEnd?.()}
        onError={({ currentTarget: video }) =>
          handlers.onError(new Error(video.error?.message))
        }
      />
    </View>
  );
}
