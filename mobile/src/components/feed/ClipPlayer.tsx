import type { CameraEvent } from '@lintel/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClipPlayback } from '../../hooks/feed/useClipPlayback';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles, spacing, VIDEO_ASPECT_RATIO } from '../../theme';
import { Button, Pill, SignedPicture, Spinner, Text } from '../common';
import { ClipControls } from './ClipControls';

interface ClipPlayerProps {
  event: CameraEvent;
  clipKey: string;
}

export function ClipPlayer({ event, clipKey }: ClipPlayerProps): ReactElement {
  const styles = useStyles();
  const { VideoPlayer } = useServices();
  const isUploading = event.clipState === 'uploading';
  const playback = useClipPlayback(clipKey, isUploading);
  const { player, status, hasStarted } = playback;

  return (
    <View style={styles.frame}>
      {player && (
        <VideoPlayer
          key={player.key}
          {...player.props}
          style={StyleSheet.absoluteFill}
        />
      )}
      {!hasStarted && (
        <SignedPicture
          mediaKey={event.thumbKey}
          url={event.thumbUrl}
          style={StyleSheet.absoluteFill}
        />
      )}
      {status === 'loading' && <Spinner color="onFill" size="large" />}
      {status === 'failed' ? (
        <View role="alert" style={styles.failure}>
          <Text color="onFill" align="center" maxFontSizeMultiplier={1.3}>
            {isUploading
              ? 'The rest of this clip has not arrived yet.'
              : 'This clip could not be played.'}
          </Text>
          <Button label="Retry" compact onPress={playback.retry} />
        </View>
      ) : (
        <ClipControls playback={playback} />
      )}
      {isUploading && (
        <View style={styles.badge}>
          <Pill label="Still uploading" icon="cloud-upload" tint="blue" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    aspectRatio: VIDEO_ASPECT_RATIO,
    justifyContent: 'center',
    backgroundColor: colors.videoBackground,
  },
  failure: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.imageOverlay,
  },
  badge: { position: 'absolute', top: spacing.sm, left: spacing.lg },
}));
