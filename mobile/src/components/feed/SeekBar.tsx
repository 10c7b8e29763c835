import { type ReactElement, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import { createThemedStyles, radii, sizes } from '../../theme';
import { formatPlaybackTime } from '../../utils/time';

const ACCESSIBILITY_STEP_SEC = 5;

interface SeekBarProps {
  positionSec: number;
  durationSec: number;
  onSeek(positionSec: number): void;
}

export function SeekBar({
  positionSec,
  durationSec,
  onSeek,
}: SeekBarProps): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const playedPct = durationSec > 0 ? (100 * positionSec) / durationSec : 0;

  function seekWithinClip(targetSec: number): void {
    onSeek(Math.min(Math.max(targetSec, 0), durationSec));
  }

  function seekToTouch({ nativeEvent }: GestureResponderEvent): void {
    seekWithinClip((nativeEvent.locationX / width) * durationSec);
  }

  return (
    <View
      accessible
      // With `role="slider"`, iOS does not make the view adjustable.
      accessibilityRole="adjustable"
      aria-label="Playback position"
      aria-valuemin={0}
      aria-valuemax={Math.floor(durationSec)}
      aria-valuenow={Math.floor(positionSec)}
      aria-valuetext={formatPlaybackTime(positionSec)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => {
        const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
        seekWithinClip(positionSec + direction * ACCESSIBILITY_STEP_SEC);
      }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={seekToTouch}
      onResponderMove={seekToTouch}
      style={styles.target}
    >
      <View style={styles.track}>
        <View style={[styles.played, { width: `${playedPct}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  // `box-only` keeps `locationX` relative to this view.
  target: {
    flex: 1,
    height: sizes.touchTarget,
    justifyContent: 'center',
    pointerEvents: 'box-only',
  },
  track: { borderRadius: radii.round, backgroundColor: colors.onFillTrack },
  played: {
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.onFill,
  },
}));
