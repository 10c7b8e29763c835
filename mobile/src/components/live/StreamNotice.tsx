import { MINUTE_MS, type Device } from '@lintel/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LiveStream } from '../../hooks/live/useLiveStream';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useNow } from '../../hooks/useNow';
import { darkColors, radii, spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errors';
import { formatAge } from '../../utils/time';
import { EmptyState, Spinner, Text } from '../common';
import { DeviceSnapshot } from '../dashboard/DeviceSnapshot';

interface StreamNoticeProps {
  device: Device;
  stream: LiveStream;
}

/** Says why no live video is playing. */
export function StreamNotice({
  device,
  stream,
}: StreamNoticeProps): ReactElement {
  const isOffline = useIsOffline();
  const nowMs = useNow(MINUTE_MS);

  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-off"
        title="No connection"
        message="Live video resumes when this phone reaches your server."
      />
    );
  }
  if (!device.online) {
    return (
      <EmptyState
        icon="videocam-off"
        title="Camera offline"
        message={`Last seen ${formatAge(device.lastSeenAt, nowMs)}. Check its power, its network and its hub.`}
      />
    );
  }
  if (stream.status === 'failed') {
    return (
      <EmptyState
        icon="error-outline"
        title="Can’t play live video"
        message={
          stream.error
            ? getErrorMessage(stream.error)
            : 'The camera’s video is not getting through. Lintel keeps trying.'
        }
        action={{ label: 'Retry', onPress: stream.restart }}
      />
    );
  }
  const progress = (
    <View role="status" style={styles.progress}>
      <Spinner color="onFill" />
      <Text variant="secondaryStrong">
        {stream.status === 'connecting' ? 'Connecting…' : 'Reconnecting…'}
      </Text>
    </View>
  );
  return stream.status === 'connecting' ? (
    <DeviceSnapshot device={device}>{progress}</DeviceSnapshot>
  ) : (
    progress
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.round,
    backgroundColor: darkColors.imageOverlay,
  },
});
