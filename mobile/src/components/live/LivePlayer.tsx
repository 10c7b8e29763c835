import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePlaybackWatchdog } from '../../hooks/live/usePlaybackWatchdog';
import { useServices } from '../../hooks/useServices';
import type { PlayerEvent } from '../../utils/live/streamState';

interface LivePlayerProps {
  playlistUrl: string;
  muted: boolean;
  onEvent(event: PlayerEvent): void;
}

export function LivePlayer({
  playlistUrl,
  muted,
  onEvent,
}: LivePlayerProps): ReactElement {
  const { VideoPlayer } = useServices();
  const reportProgress = usePlaybackWatchdog(onEvent);
  const reportFailure = (): void => onEvent({ type: 'playerFailed' });
  return (
    <VideoPlayer
      kind="live"
      uri={playlistUrl}
      paused={false}
      muted={muted}
      onProgress={reportProgress}
      onError={reportFailure}
      onEnd={reportFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}
