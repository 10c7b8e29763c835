import type { Location } from '@lintel/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useDevices } from '../../hooks/useDevices';
import { useLocations } from '../../hooks/useLocations';
import { listDeviceProblems } from '../../utils/devices/deviceText';
import { formatCount, joinDetails } from '../../utils/text';
import { Card, Row, Section } from '../common';
import { ROLE_OPTIONS } from '../members/roleOptions';

function LocationRow({ location }: { location: Location }): ReactElement {
  const navigation = useNavigation();
  const devices = useDevices(location.id);
  const problemCount = devices.filter(
    device => listDeviceProblems(device, location).length > 0,
  ).length;
  return (
    <Row
      icon="home"
      title={location.name}
      subtitle={joinDetails(
        ROLE_OPTIONS[location.role].title,
        devices.length > 0
          ? formatCount(devices.length, 'device')
          : 'No devices',
      )}
      warning={
        problemCount > 0
          ? `${formatCount(problemCount, 'device')} to check`
          : undefined
      }
      onPress={() =>
        navigation.navigate('LocationSettings', { locationId: location.id })
      }
    />
  );
}

export function LocationSection(): ReactElement {
  const navigation = useNavigation();
  const locations = useLocations();
  return (
    <Section title="Locations and devices">
      <Card variant="rows">
        {locations.map(location => (
          <LocationRow key={location.id} location={location} />
        ))}
        <Row
          icon="add-home"
          tint="gray"
          title="Add location"
          onPress={() => navigation.navigate('AddLocation')}
        />
      </Card>
    </Section>
  );
}
