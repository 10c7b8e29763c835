import type { ReactElement } from 'react';
import { EmptyState, QueryContent, Screen } from '../../components/common';
import { HubCard } from '../../components/pairing/HubCard';
import { useHubs } from '../../hooks/pairing/useHubs';
import type { ScreenProps } from '../../navigation/types';

export function HubsScreen({
  navigation,
  route,
}: ScreenProps<'Hubs'>): ReactElement {
  const hubs = useHubs();

  return (
    <Screen title="Hubs">
      <QueryContent query={hubs}>
        {({ items }) =>
          items.length > 0 ? (
            items.map(hub => <HubCard key={hub.id} hub={hub} />)
          ) : (
            <EmptyState
              icon="router"
              title="No hubs yet"
              message="A hub connects a home’s cameras to Lintel. You set it up with your first device."
              action={{
                label: 'Add device',
                icon: 'add',
                onPress: () => navigation.navigate('AddDevice', route.params),
              }}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
