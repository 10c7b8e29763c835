import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { Button, IconButton, Screen } from '../../components/common';
import { LocationSwitcher } from '../../components/dashboard/LocationSwitcher';
import { WidgetEditor } from '../../components/dashboard/WidgetEditor';
import { WidgetList } from '../../components/dashboard/WidgetList';
import { ModePicker } from '../../components/modes/ModePicker';
import { SnoozeSheet } from '../../components/snooze/SnoozeSheet';
import { useWatchLocations } from '../../hooks/dashboard/useWatchLocations';
import { useHasDevices } from '../../hooks/useDevices';
import { useSelectedLocationId } from '../../hooks/useLocations';
import { usePreference } from '../../hooks/usePreference';

export function DashboardScreen(): ReactElement {
  const navigation = useNavigation();
  const locationId = useSelectedLocationId();
  const hasDevices = useHasDevices(locationId);
  const [isEmergencyButtonVisible] = usePreference('isEmergencyButtonVisible');
  const [openSheet, setOpenSheet] = useState<
    'mode' | 'snooze' | 'widgets' | null
  >(null);
  const closeSheet = (): void => setOpenSheet(null);
  const openModePicker = useCallback(() => setOpenSheet('mode'), []);
  useWatchLocations(locationId);

  return (
    <Screen
      layout="fill"
      title={<LocationSwitcher />}
      headerAction={
        <>
          {locationId && hasDevices && (
            <IconButton
              icon="notifications-paused"
              color="textMuted"
              accessibilityLabel="Snooze alerts"
              onPress={() => setOpenSheet('snooze')}
            />
          )}
          <Button
            label="Edit"
            accessibilityLabel="Edit dashboard"
            variant="text"
            compact
            onPress={() => setOpenSheet('widgets')}
          />
        </>
      }
      footer={
        isEmergencyButtonVisible && (
          <Button
            label="Emergency"
            icon="emergency"
            variant="danger"
            onPress={() => navigation.navigate('Emergency', { locationId })}
          />
        )
      }
    >
      <WidgetList
        key={locationId}
        locationId={locationId}
        onOpenModePicker={openModePicker}
      />
      {openSheet === 'mode' && (
        <ModePicker locationId={locationId} onClose={closeSheet} />
      )}
      {openSheet === 'snooze' && locationId && (
        <SnoozeSheet locationId={locationId} onClose={closeSheet} />
      )}
      {openSheet === 'widgets' && <WidgetEditor onClose={closeSheet} />}
    </Screen>
  );
}
