import type { ActivityZone } from '@lintel/domain';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, QueryContent, Screen, Upsell } from '../../components/common';
import {
  DeviceGate,
  type DeviceProps,
} from '../../components/devices/DeviceGate';
import { DrawingCard } from '../../components/zones/DrawingCard';
import { ZoneCanvas } from '../../components/zones/ZoneCanvas';
import { ZoneList } from '../../components/zones/ZoneList';
import { useWatchLocations } from '../../hooks/dashboard/useWatchLocations';
import { useZoneEditor } from '../../hooks/zones/useZoneEditor';
import { useZones } from '../../hooks/zones/useZones';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

const TITLE = 'Activity zones';

function ZoneEditor({
  device,
  location,
  savedZones,
}: DeviceProps & { savedZones: ActivityZone[] }): ReactElement {
  const { save, hasChanges, ...editor } = useZoneEditor(device.id, savedZones);
  useWatchLocations(location.id);

  return (
    <Screen
      title={TITLE}
      layout="fill"
      headerAction={
        <Button
          label="Save"
          variant="text"
          disabled={!hasChanges}
          loading={save.isPending}
          onPress={save.run}
        />
      }
    >
      {/* Outside the ScrollView, so that a vertical drag never scrolls. */}
      <ZoneCanvas device={device} {...editor} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {editor.draft.isDrawing ? (
          <DrawingCard {...editor} />
        ) : (
          <ZoneList {...editor} />
        )}
      </ScrollView>
    </Screen>
  );
}

function ZoneLoader(props: DeviceProps): ReactElement {
  const query = useZones(props.device.id);
  if (query.data) {
    return <ZoneEditor {...props} savedZones={query.data.items} />;
  }
  return (
    <Screen title={TITLE}>
      <QueryContent query={query} skeletonHeights={[220, 72, 52]}>
        {() => null}
      </QueryContent>
    </Screen>
  );
}

export function ActivityZonesScreen({
  route,
  navigation,
}: ScreenProps<'ActivityZones'>): ReactElement {
  return (
    <DeviceGate deviceId={route.params.deviceId} title={TITLE}>
      {({ device, location }) =>
        location.entitled ? (
          <ZoneLoader device={device} location={location} />
        ) : (
          <Screen title={TITLE}>
            <Upsell
              title="Activity zones need a plan"
              location={location}
              onDismiss={navigation.goBack}
            />
          </Screen>
        )
      }
    </DeviceGate>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
});
