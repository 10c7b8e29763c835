import { type Device, MINUTE_MS, SECOND_MS } from '@lintel/domain';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useSnapshotImage } from '../../hooks/useSnapshotImage';
import { createThemedStyles, radii } from '../../theme';
import { formatAge } from '../../utils/time';
import { Icon, Picture, type PictureProps, Text } from '../common';

function SnapshotAge({ takenAt }: { takenAt: string }): ReactElement {
  const styles = useStyles();
  const nowMs = useNow(useIsFocused() ? SECOND_MS : MINUTE_MS);
  return (
    <View style={styles.age}>
      <Text variant="captionStrong" color="onFill" maxFontSizeMultiplier={1.3}>
        {formatAge(takenAt, nowMs)}
      </Text>
    </View>
  );
}

/** A device's latest picture with its age. It comes from the offline cache. */
export function DeviceSnapshot({
  device,
  children,
  ...pictureProps
}: { device: Pick<Device, 'id' | 'online'> } & Omit<
  PictureProps,
  'uri'
>): ReactElement {
  const styles = useStyles();
  const { uri, takenAt } = useSnapshotImage(device.id);
  return (
    <Picture uri={uri} {...pictureProps}>
      {!device.online && (
        <View style={[styles.offlineOverlay, !uri && styles.opaqueOverlay]}>
          <Icon name="videocam-off" color="onFill" />
        </View>
      )}
      {uri && takenAt ? <SnapshotAge takenAt={takenAt} /> : null}
      {children}
    </Picture>
  );
}

const useStyles = createThemedStyles(colors => ({
  offlineOverlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.imageOverlay,
  },
  opaqueOverlay: { backgroundColor: colors.neutralFill },
  age: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radii.small,
    backgroundColor: colors.imageOverlay,
  },
}));
