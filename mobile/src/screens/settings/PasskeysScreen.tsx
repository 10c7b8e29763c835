import { MINUTE_MS, type Passkey } from '@lintel/domain';
import type { ReactElement } from 'react';
import {
  Button,
  Card,
  EmptyState,
  IconButton,
  QueryContent,
  Row,
  Screen,
  Text,
} from '../../components/common';
import { useCreatePasskey } from '../../hooks/auth/useCreatePasskey';
import { useDeletePasskey, usePasskeys } from '../../hooks/settings/useAccount';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { formatAge } from '../../utils/time';

function PasskeyRow({ passkey }: { passkey: Passkey }): ReactElement {
  const nowMs = useNow(MINUTE_MS);
  const deletion = useDeletePasskey(passkey);
  const { name, createdAt, lastUsedAt } = passkey;
  return (
    <Row
      icon="fingerprint"
      title={name}
      subtitle={
        lastUsedAt
          ? `Last used ${formatAge(lastUsedAt, nowMs)}`
          : `Added ${formatAge(createdAt, nowMs)}`
      }
      trailing={
        <IconButton
          icon="delete"
          color="textMuted"
          accessibilityLabel={`Delete the passkey from ${name}`}
          disabled={deletion.isPending}
          onPress={deletion.run}
        />
      }
    />
  );
}

export function PasskeysScreen(): ReactElement {
  const isSupported = useServices().passkeys.isSupported();
  const query = usePasskeys();
  const creation = useCreatePasskey();

  const footer = isSupported ? (
    <Button
      label="Add a passkey"
      icon="add"
      loading={creation.isPending}
      onPress={creation.run}
    />
  ) : (
    <Text variant="secondary" color="textMuted" align="center">
      This phone can’t create passkeys.
    </Text>
  );

  return (
    <Screen title="Passkeys" footer={query.data && footer}>
      <QueryContent query={query}>
        {({ items: passkeys }) =>
          passkeys.length > 0 ? (
            <Card variant="rows">
              {passkeys.map(passkey => (
                <PasskeyRow key={passkey.id} passkey={passkey} />
              ))}
            </Card>
          ) : (
            <EmptyState
              icon="fingerprint"
              title="No passkeys yet"
              message="Add one to sign in with your face, fingerprint or screen lock."
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
