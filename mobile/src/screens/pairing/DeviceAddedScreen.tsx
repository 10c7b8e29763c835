import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  IconSquare,
  Screen,
  Spinner,
  Text,
} from '../../components/common';
import { DeviceSnapshot } from '../../components/dashboard/DeviceSnapshot';
import { useDevice } from '../../hooks/useDevices';
import { useLocation } from '../../hooks/useLocations';
import type { ScreenProps } from '../../navigation/types';
import { radii, spacing } from '../../theme';
import { findMode } from '../../utils/modes/describeMode';

const ICON_SIZE = 72;

export function DeviceAddedScreen({
  navigation,
  route,
}: ScreenProps<'DeviceAdded'>): ReactElement {
  const { deviceId, locationId, name } = route.params;
  const device = useDevice(deviceId);
  const location = useLocation(locationId);
  const mode = location && findMode(location, location.currentModeId);
  const isReady = device?.confirmed === true && mode !== undefined;

  return (
    <Screen
      title="Add device"
      footer={
        <>
          <Button label="Done" onPress={navigation.goBack} />
          <Button
            variant="text"
            label="Add another device"
            onPress={() => navigation.replace('AddDevice', { locationId })}
          />
        </>
      }
    >
      <View aria-live="polite" style={styles.status}>
        <View style={styles.icon}>
          {isReady ? (
            <IconSquare round icon="check" tint="green" size={ICON_SIZE} />
          ) : (
            <Spinner size="large" />
          )}
        </View>
        <Text role="heading" variant="screen" align="center">
          {isReady ? `${name} is ready` : `Starting ${name}`}
        </Text>
        <Text color="textMuted" align="center">
          {isReady
            ? `It follows this location’s mode, which is now ${mode.name}.`
            : 'It has been added. Its video usually starts within a few seconds, and you don’t have to wait here.'}
        </Text>
      </View>
      {isReady && <DeviceSnapshot device={device} style={styles.snapshot} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  icon: {
    justifyContent: 'center',
    height: ICON_SIZE,
    marginBottom: spacing.sm,
  },
  snapshot: { borderRadius: radii.card },
});
