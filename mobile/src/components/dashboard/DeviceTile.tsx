import { type Device, LOW_BATTERY_PCT } from '@lintel/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../hooks/useStore';
import { selectDevice, selectIsDashboardCurrent } from '../../store/selectors';
import type { RootState } from '../../store/store';
import { createThemedStyles, radii, shadows, spacing } from '../../theme';
import { Icon, Pill, Text, Touchable } from '../common';
import { DeviceSnapshot } from './DeviceSnapshot';

interface TileState extends Pick<
  Device,
  'id' | 'name' | 'online' | 'batteryPct'
> {
  isRecordingFailed: boolean;
}

/** Only the displayed fields, because the others change with each mode and heartbeat. */
function selectTileState(state: RootState, deviceId: string): TileState | null {
  const device = selectDevice(state, deviceId);
  if (!device) {
    return null;
  }
  const { id, name, online, batteryPct, reported } = device;
  const isRecordingFailed = online && reported?.recordingFailed === true;
  return { id, name, online, batteryPct, isRecordingFailed };
}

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

export function DeviceTile({
  deviceId,
}: {
  deviceId: string;
}): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const isCurrent = useAppSelector(selectIsDashboardCurrent);
  const device = useAppSelector(
    state => selectTileState(state, deviceId),
    shallowEqual,
  );
  if (!device) {
    return null;
  }
  const { name, online, batteryPct, isRecordingFailed } = device;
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
        <View style={styles.text}>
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
      </View>
    </Touchable>
  );
}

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
  // The status wraps below a name that needs the whole width.
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  battery: { flexDirection: 'row', alignItems: 'center' },
}));
