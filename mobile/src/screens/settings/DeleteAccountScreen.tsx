import type { User } from '@lintel/domain';
import type { ReactElement } from 'react';
import {
  Button,
  Card,
  QueryContent,
  Row,
  Screen,
  Text,
} from '../../components/common';
import { useDeleteAccount } from '../../hooks/settings/useAccount';
import { useLocations } from '../../hooks/useLocations';
import { useProfile } from '../../hooks/useSession';

function DeletionSummary({ user }: { user: User }): ReactElement {
  const locations = useLocations();
  const deletion = useDeleteAccount();
  return (
    <>
      <Text color="textMuted">
        Download any clips you want to keep first. Nothing can be restored
        afterwards.
      </Text>
      <Card variant="rows">
        <Row
          icon="account-circle"
          tint="red"
          title={user.email}
          maxTitleLines={1}
          subtitle="Your plan ends, your hubs leave your account and all your phones are signed out"
        />
        {locations.map(({ id, name, ownerId }) => (
          <Row
            key={id}
            icon="home"
            tint={ownerId === user.id ? 'red' : 'gray'}
            title={name}
            subtitle={
              ownerId === user.id
                ? 'Deleted for everyone, with its devices, events and clips'
                : 'You leave. It stays for the others.'
            }
          />
        ))}
      </Card>
      <Button
        label="Delete my account"
        variant="danger"
        loading={deletion.isPending}
        onPress={deletion.run}
      />
    </>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const query = useProfile();
  return (
    <Screen title="Delete account">
      <QueryContent query={query}>
        {user => <DeletionSummary user={user} />}
      </QueryContent>
    </Screen>
  );
}
