import type { Device } from '@lintel/domain';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useLiveStream } from '../../hooks/live/useLiveStream';
import { useTalk } from '../../hooks/live/useTalk';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useIsOffline } from '../../hooks/useIsOffline';
import { darkColors, spacing } from '../../theme';
import { CameraControls } from './CameraControls';
import { ControlButton } from './ControlButton';
import { LiveHeader } from './LiveHeader';
import { LiveVideo } from './LiveVideo';
import { TalkButton } from './TalkButton';

export function LiveView({ device }: { device: Device }): ReactElement {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const layout = isLandscape ? landscapeLayout : portraitLayout;
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOffline = useIsOffline();
  // The hub uploads only while someone watches, so a hidden screen holds no session.
  const isEnabled = isFocused && isForeground && device.online && !isOffline;
  const stream = useLiveStream(device.id, isEnabled);
  const talk = useTalk(device.id, isEnabled);
  const [isMuted, setIsMuted] = useState(false);

  return (
    <SafeAreaView style={[styles.screen, layout.screen]}>
      {isFocused && <StatusBar barStyle="light-content" hidden={isLandscape} />}
      <LiveHeader
        device={device}
        isLive={stream.status === 'live'}
        vertical={isLandscape}
      />
      {/* Muted while talking, because the camera would echo the user's voice a second later. */}
      <LiveVideo
        device={device}
        stream={stream}
        muted={isMuted || talk.status !== 'idle'}
      />
      <View style={layout.panel}>
        <View style={layout.buttons}>
          <ControlButton
            icon={isMuted ? 'volume-off' : 'volume-up'}
            label={isMuted ? 'Unmute' : 'Mute'}
            compact={isLandscape}
            disabled={!isEnabled}
            onPress={() => setIsMuted(!isMuted)}
          />
          <CameraControls
            device={device}
            snapshotUrl={stream.session?.snapshotUrl}
            enabled={isEnabled}
            compact={isLandscape}
          />
        </View>
        {device.capabilities.talk && talk.isAllowed && (
          <TalkButton talk={talk} disabled={!isEnabled} compact={isLandscape} />
        )}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkColors.videoBackground },
});

const portraitLayout = StyleSheet.create({
  screen: { flexDirection: 'column' },
  panel: { gap: spacing.xl, padding: spacing.lg, paddingBottom: spacing.xl },
  buttons: { flexDirection: 'row', justifyContent: 'center' },
});

const landscapeLayout = StyleSheet.create({
  screen: { flexDirection: 'row' },
  panel: {
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  buttons: { gap: spacing.sm },
});
