import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { ClipPlayback } from '../../hooks/feed/useClipPlayback';
import { spacing, useTheme } from '../../theme';
import { formatPlaybackTime } from '../../utils/time';
import { IconButton, Text } from '../common';
import { SeekBar } from './SeekBar';

/** Keeps the white controls legible over a bright picture. */
function Scrim(): ReactElement {
  const { videoBackground } = useTheme().colors;
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="scrim" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={videoBackground} stopOpacity={0} />
          <Stop offset={0.6} stopColor={videoBackground} stopOpacity={0.6} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#scrim)" />
    </Svg>
  );
}

export function ClipControls({
  playback,
}: {
  playback: ClipPlayback;
}): ReactElement {
  const { status, isPaused, isMuted, positionSec, durationSec } = playback;
  const playIcon = status === 'ended' ? 'replay' : 'play-arrow';
  return (
    <View style={styles.container}>
      <Scrim />
      <View style={styles.controls}>
        <IconButton
          icon={isPaused ? playIcon : 'pause'}
          color="onFill"
          accessibilityLabel={isPaused ? 'Play' : 'Pause'}
          onPress={playback.togglePlayback}
        />
        <SeekBar
          positionSec={positionSec}
          durationSec={durationSec}
          onSeek={playback.seekTo}
        />
        <Text
          variant="captionStrong"
          color="onFill"
          maxFontSizeMultiplier={1.3}
          style={styles.time}
        >
          {formatPlaybackTime(positionSec)} / {formatPlaybackTime(durationSec)}
        </Text>
        <IconButton
          icon={isMuted ? 'volume-off' : 'volume-up'}
          color="onFill"
          accessibilityLabel={isMuted ? 'Unmute' : 'Mute'}
          onPress={playback.toggleMute}
        />
        <IconButton
          icon="fullscreen"
          color="onFill"
          accessibilityLabel="Full screen"
          onPress={playback.enterFullscreen}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  time: { marginLeft: spacing.md, fontVariant: ['tabular-nums'] },
});
