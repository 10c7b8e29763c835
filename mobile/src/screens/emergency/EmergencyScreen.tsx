import type { ReactElement } from 'react';
import { Card, Screen, Section } from '../../components/common';
import { AddressRow } from '../../components/emergency/AddressRow';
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
            <AddressRow
              key={id}
              locationName={name}
              dispatchAddress={dispatchAddress}
              maxSubtitleLines={2}
              onPress={() => navigation.setParams({ locationId: id })}
            />
          ))}
        </Card>
      </Section>
    </Screen>
  );
}
