import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Button, IconButton, Screen } from '../../components/common';
import { LocationSwitcher } from '../../components/dashboard/LocationSwitcher';
import { WidgetEditor } from '../../components/dashboard/WidgetEditor';
import { WidgetList } from '../../components/dashboard/WidgetList';
import { ModePicker } from '../../components/modes/ModePicker';
import { SnoozeSheet } from '../../components/snooze/SnoozeSheet';
import { useWatchLocations } from '../../hooks/dashboard/useWatchLocations';
import { useDevices } from '../../hooks/useDevices';
import { useLocations, useSelectedLocation } from '../../hooks/useLocations';
import { usePreference } from '../../hooks/usePreference';

export function DashboardScreen(): ReactElement {
  const navigation = useNavigation();
  const allLocations = useLocations();
  const selectedLocation = useSelectedLocation();
  const locationId = selectedLocation?.id;
  const locations = selectedLocation ? [selectedLocation] : allLocations;
  const devices = useDevices(locationId);
  const [isEmergencyButtonVisible] = usePreference('isEmergencyButtonVisible');
  const [openSheet, setOpenSheet] = useState<
    'mode' | 'snooze' | 'widgets' | null
  >(null);
  const closeSheet = (): void => setOpenSheet(null);
  useWatchLocations(locations);

  return (
    <Screen
      layout="fill"
      title={<LocationSwitcher />}
      headerAction={
        <>
          {locationId && devices.length > 0 && (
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
        locations={locations}
        devices={devices}
        onOpenModePicker={() => setOpenSheet('mode')}
      />
      {openSheet === 'mode' && (
        <ModePicker
          locations={locations}
          devices={devices}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'snooze' && locationId && (
        <SnoozeSheet locationId={locationId} onClose={closeSheet} />
      )}
      {openSheet === 'widgets' && <WidgetEditor onClose={closeSheet} />}
    </Screen>
  );
}
