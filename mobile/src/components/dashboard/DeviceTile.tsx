import { type Device, LOW_BATTERY_PCT } from '@lintel/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsDashboardCurrent } from '../../store/selectors';
import { createThemedStyles, radii, shadows, spacing } from '../../theme';
import { Icon, Pill, Text, Touchable } from '../common';
import { DeviceSnapshot } from './DeviceSnapshot';

function BatteryLevel({ batteryPct }: { batteryPct: number }): ReactElement {
  const styles = useStyles();
  const isLow = batteryPct <= LOW_BATTERY_PCT;
  return (
    <View style={styles.battery}>
      {isLow && <Icon name="battery-alert" size={14} color="warning" />}
      <Text variant="caption" color={isLow ? 'warning' : 'textMuted'}>
        {batteryPct}%
      </Text>
    </View>
  );
}

export const DeviceTile = memo(function DeviceTileContent({
  device,
}: {
  device: Device;
}): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const isCurrent = useAppSelector(selectIsDashboardCurrent);
  const { id: deviceId, name, online, batteryPct } = device;
  const isRecordingFailed = online && device.reported?.recordingFailed;
  const accessibilityLabel = [
    name,
    online ? 'online' : 'offline',
    batteryPct !== null && `battery ${batteryPct}%`,
    isRecordingFailed && 'not recording',
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable
      aria-label={accessibilityLabel}
      accessibilityHint="Opens live view"
      onPress={() => navigation.navigate('LiveView', { deviceId })}
      onLongPress={() => navigation.navigate('DeviceSettings', { deviceId })}
      style={styles.tile}
    >
      <DeviceSnapshot device={device} style={styles.picture}>
        {isRecordingFailed && (
          <View style={styles.warning}>
            <Pill label="Not recording" icon="error" tint="red" />
          </View>
        )}
      </DeviceSnapshot>
      <View style={styles.caption}>
        <View
          style={[styles.statusDot, online && isCurrent && styles.onlineDot]}
        />
        <Text variant="secondaryStrong" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        {!online && (
          <Text variant="caption" color="textMuted">
            Offline
          </Text>
        )}
        {online && batteryPct !== null && (
          <BatteryLevel batteryPct={batteryPct} />
        )}
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles(colors => ({
  tile: {
    flex: 1,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  picture: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  warning: {
    position: 'absolute',
    top: 6,
    left: 6,
    right: 6,
    flexDirection: 'row',
  },
  caption: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
  },
  statusDot: {
    width: 8,
    height: 8,
    borderRadius: radii.round,
    backgroundColor: colors.neutralAccent,
  },
  onlineDot: { backgroundColor: colors.successAccent },
  name: { flex: 1 },
  battery: { flexDirection: 'row', alignItems: 'center' },
}));
