import type { Device } from '@lintel/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { Icon, Touchable } from '../common';
import { DeviceSnapshot } from '../dashboard/DeviceSnapshot';

/** The device's latest picture, which opens Live View. */
export function DevicePreview({ device }: { device: Device }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label="Watch live"
      onPress={() =>
        navigation.navigate('LiveView', { deviceId: device.id }, { pop: true })
      }
    >
      <DeviceSnapshot device={device} style={styles.picture}>
        {device.online && (
          <View style={styles.playBadge}>
            <Icon name="play-arrow" size={sizes.iconLarge} color="onFill" />
          </View>
        )}
      </DeviceSnapshot>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  picture: { borderRadius: radii.card },
  playBadge: {
    position: 'absolute',
    padding: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.imageOverlay,
  },
}));
