import type { Location } from '@lintel/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  DestructiveButton,
  Card,
  Row,
  Screen,
  Section,
} from '../../components/common';
import { LocationGate } from '../../components/locations/LocationGate';
import { DeviceSection } from '../../components/settings/DeviceSection';
import { SnoozeRow } from '../../components/snooze/SnoozeRow';
import { useLeaveLocation } from '../../hooks/members/useMembers';
import { useProfile } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';

function LocationSettings({ location }: { location: Location }): ReactElement {
  const navigation = useNavigation();
  const { data: user } = useProfile();
  const leaving = useLeaveLocation(location);
  const params = { locationId: location.id };

  return (
    <Screen title={location.name}>
      <DeviceSection location={location} />
      <Section title="Location">
        <Card variant="rows">
          {location.role === 'owner' && (
            <>
              <Row
                icon="edit-location-alt"
                title="Edit location"
                subtitle="Name, address and time zone"
                onPress={() => navigation.navigate('EditLocation', params)}
              />
              <Row
                icon="group"
                title="Members"
                subtitle="Who has access"
                onPress={() => navigation.navigate('Members', params)}
              />
            </>
          )}
          <Row
            icon="support-agent"
            title="Monitoring"
            subtitle="Agents, contacts and past cases"
            onPress={() => navigation.navigate('Monitoring', params)}
          />
          <Row
            icon="history"
            title="History"
            subtitle="Who changed what"
            onPress={() => navigation.navigate('History', params)}
          />
          <SnoozeRow {...params} />
        </Card>
      </Section>
      {user && user.id !== location.ownerId && (
        <DestructiveButton
          label="Leave this location"
          icon="logout"
          action={leaving}
        />
      )}
    </Screen>
  );
}

export function LocationSettingsScreen({
  route,
}: ScreenProps<'LocationSettings'>): ReactElement {
  return (
    <LocationGate locationId={route.params.locationId} title="Location">
      {location => <LocationSettings location={location} />}
    </LocationGate>
  );
}
