import type { ReactElement } from 'react';
import { Card, QueryContent, Row } from '../../components/common';
import { HubRow } from '../../components/pairing/HubRow';
import { SetupStep } from '../../components/pairing/SetupStep';
import { useHubs } from '../../hooks/pairing/useHubs';
import type { ScreenProps } from '../../navigation/types';

export function ChooseHubScreen({
  navigation,
  route,
}: ScreenProps<'ChooseHub'>): ReactElement {
  const { setup } = route.params;
  const hubs = useHubs();
  return (
    <SetupStep
      step="hub"
      heading="Choose a hub"
      message={`Pick the one on the same network as the ${setup.type}.`}
    >
      <QueryContent query={hubs}>
        {({ items }) => (
          <Card variant="rows">
            {items.map(hub => (
              <HubRow
                key={hub.id}
                hub={hub}
                onPress={
                  hub.online
                    ? () => navigation.navigate('FindCamera', { setup, hub })
                    : undefined
                }
              />
            ))}
            <Row
              icon="qr-code-scanner"
              title="Set up a new hub"
              onPress={() => navigation.navigate('HubCode', { setup })}
            />
          </Card>
        )}
      </QueryContent>
    </SetupStep>
  );
}
