import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLocationName } from '../../hooks/useLocations';
import { useAppSelector } from '../../hooks/useStore';
import { selectLocation } from '../../store/selectors';
import { createThemedStyles, radii, spacing } from '../../theme';
import { TILES_PER_ROW } from '../../utils/dashboard/dashboardRows';
import { Card, EmptyState, Icon, Row, Text, Touchable } from '../common';
import { DeviceTile } from './DeviceTile';

interface DeviceTileRowProps {
  locationId: string;
  /** Empty for a location without devices. */
  deviceIds: string[];
  /** Shortens the prompt of a location without devices to one row. */
  compact: boolean;
}

export function DeviceTileRow({
  locationId,
  deviceIds,
  compact,
}: DeviceTileRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const locationName = useLocationName(locationId);
  const isOwner = useAppSelector(
    state => selectLocation(state, locationId)?.role === 'owner',
  );
  const hasFreeSlot = deviceIds.length < TILES_PER_ROW;

  function openAddDevice(): void {
    navigation.navigate('AddDevice', { locationId });
  }

  if (deviceIds.length === 0 && compact) {
    return (
      <Card variant="rows">
        <Row
          title="No devices yet"
          {...(isOwner && { value: 'Add device', onPress: openAddDevice })}
        />
      </Card>
    );
  }
  if (deviceIds.length === 0) {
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
      {deviceIds.map(deviceId => (
        <DeviceTile key={deviceId} deviceId={deviceId} />
      ))}
      {hasFreeSlot && (
        <View style={styles.slot}>
          {isOwner && (
            <Touchable
              aria-label={`Add device to ${locationName}`}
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
