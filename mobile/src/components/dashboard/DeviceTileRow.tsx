import type { Device, Location } from '@lintel/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../theme';
import { TILES_PER_ROW } from '../../utils/dashboard/dashboardRows';
import { Card, EmptyState, Icon, Row, Text, Touchable } from '../common';
import { DeviceTile } from './DeviceTile';

interface DeviceTileRowProps {
  location: Location;
  /** Empty for a location without devices. */
  devices: Device[];
  /** Shortens the prompt of a location without devices to one row. */
  compact: boolean;
}

export function DeviceTileRow({
  location,
  devices,
  compact,
}: DeviceTileRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const isOwner = location.role === 'owner';
  const hasFreeSlot = devices.length < TILES_PER_ROW;

  function openAddDevice(): void {
    navigation.navigate('AddDevice', { locationId: location.id });
  }

  if (devices.length === 0 && compact) {
    return (
      <Card variant="rows">
        <Row
          title="No devices yet"
          {...(isOwner && { value: 'Add device', onPress: openAddDevice })}
        />
      </Card>
    );
  }
  if (devices.length === 0) {
    return (
      <Card variant="rows">
        <EmptyState
          icon="videocam"
          title="No devices yet"
          message={
            isOwner
              ? 'Add a camera, doorbell or floodlight to start protecting this home.'
              : 'Cameras appear here once the owner adds them.'
          }
          action={
            isOwner
              ? { label: 'Add device', icon: 'add', onPress: openAddDevice }
              : undefined
          }
        />
      </Card>
    );
  }
  return (
    <View style={styles.row}>
      {devices.map(device => (
        <DeviceTile key={device.id} device={device} />
      ))}
      {hasFreeSlot && (
        <View style={styles.slot}>
          {isOwner && (
            <Touchable
              aria-label={`Add device to ${location.name}`}
              onPress={openAddDevice}
              style={styles.addTile}
            >
              <Icon name="add" color="primary" />
              <Text variant="secondaryStrong" color="primary">
                Add device
              </Text>
            </Touchable>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', gap: spacing.md },
  slot: { flex: 1 },
  addTile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.neutralAccent,
    borderRadius: radii.card,
  },
}));
