import { MINUTE_MS, type Session } from '@lintel/domain';
import type { ReactElement } from 'react';
import {
  Button,
  Card,
  QueryContent,
  Row,
  Screen,
  Text,
} from '../../components/common';
import { useRevokeSession, useSessions } from '../../hooks/settings/useAccount';
import { useNow } from '../../hooks/useNow';
import { formatAge } from '../../utils/time';

function SessionRow({ session }: { session: Session }): ReactElement {
  const nowMs = useNow(MINUTE_MS);
  const revocation = useRevokeSession(session);
  const { phoneName, lastSeenAt, current } = session;

  if (current) {
    return <Row icon="smartphone" title={phoneName} subtitle="This phone" />;
  }
  return (
    <Row
      icon="smartphone"
      tint="gray"
      title={phoneName}
      subtitle={`Active ${formatAge(lastSeenAt, nowMs)}`}
      trailing={
        <Button
          label="Sign out"
          accessibilityLabel={`Sign out ${phoneName}`}
          variant="text"
          compact
          loading={revocation.isPending}
          onPress={revocation.run}
        />
      }
    />
  );
}

export function SessionsScreen(): ReactElement {
  const query = useSessions();
  return (
    <Screen title="Signed-in phones">
      <QueryContent query={query}>
        {({ items: sessions }) => (
          <>
            <Text variant="secondary" color="textMuted">
              Each of these can see your cameras and disarm. If you lose one,
              sign it out here and delete its passkey.
            </Text>
            <Card variant="rows">
              {sessions.map(session => (
                <SessionRow key={session.id} session={session} />
              ))}
            </Card>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
