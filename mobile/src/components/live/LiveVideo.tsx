import type { Device } from '@lintel/domain';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { LiveStream } from '../../hooks/live/useLiveStream';
import { LivePlayer } from './LivePlayer';
import { StreamNotice } from './StreamNotice';

interface LiveVideoProps {
  device: Device;
  stream: LiveStream;
  muted: boolean;
}

export function LiveVideo({
  device,
  stream,
  muted,
}: LiveVideoProps): ReactElement {
  return (
    <View style={styles.container}>
      {stream.session && (
        <LivePlayer
          playlistUrl={stream.session.playlistUrl}
          muted={muted}
          onEvent={stream.onPlayerEvent}
        />
      )}
      {stream.status !== 'live' && (
        <ScrollView contentContainerStyle={styles.notice}>
          <StreamNotice device={device} stream={stream} />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  notice: { flexGrow: 1, justifyContent: 'center' },
});
