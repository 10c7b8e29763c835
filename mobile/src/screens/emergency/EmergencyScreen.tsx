import type { ReactElement } from 'react';
import { Card, Row, Screen, Section } from '../../components/common';
import { CallEmergencyButton } from '../../components/emergency/CallEmergencyButton';
import { EmergencyRequest } from '../../components/emergency/EmergencyRequest';
import { useLocation, useLocations } from '../../hooks/useLocations';
import type { ScreenProps } from '../../navigation/types';

export function EmergencyScreen({
  route,
  navigation,
}: ScreenProps<'Emergency'>): ReactElement {
  const { locationId, practice = false } = route.params;
  const locations = useLocations();
  const location = useLocation(locationId);

  if (location) {
    return <EmergencyRequest location={location} practice={practice} />;
  }
  return (
    <Screen title="Emergency" footer={<CallEmergencyButton />}>
      <Section title="Where is help needed?">
        <Card variant="rows">
          {locations.map(({ id, name, dispatchAddress }) => (
            <Row
              key={id}
              icon="location-on"
              tint="red"
              title={name}
              subtitle={dispatchAddress}
              onPress={() => navigation.setParams({ locationId: id })}
            />
          ))}
        </Card>
      </Section>
    </Screen>
  );
}
