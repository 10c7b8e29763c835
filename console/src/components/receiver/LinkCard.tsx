import type { ReceiverHealth } from '@lintel/domain';
import { TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { formatTime } from '../../lib/time';
import { Banner } from '../ui/Banner';
import { Card, DetailList } from '../ui/Card';
import { Pill } from '../ui/Pill';

type ReceiverLink = ReceiverHealth['links'][number];

function LinkPill({ reachable, lastError }: ReceiverLink): ReactNode {
  if (reachable === null) {
    return <Pill tint="grey">Not contacted yet</Pill>;
  }
  if (!reachable) {
    return <Pill tint="red">Unreachable</Pill>;
  }
  return lastError ? (
    <Pill tint="orange">Refusing</Pill>
  ) : (
    <Pill tint="green">Acknowledging</Pill>
  );
}

export function LinkCard({
  link,
  health,
}: {
  link: ReceiverLink;
  health: ReceiverHealth;
}): ReactNode {
  const { role, url, lastError, lastAcknowledgedAt } = link;
  return (
    <Card
      title={role === 'primary' ? 'Primary receiver' : 'Backup receiver'}
      action={<LinkPill {...link} />}
    >
      <DetailList
        details={{
          Address: url,
          'Last ACK': lastAcknowledgedAt
            ? formatTime(lastAcknowledgedAt)
            : 'Never',
          Heartbeat:
            health.heartbeatIntervalSec > 0
              ? `Every ${health.heartbeatIntervalSec} s`
              : 'Off',
          Encryption: health.encrypted ? 'AES' : 'Off',
        }}
      />
      {lastError && (
        <Banner tint="red" icon={TriangleAlert} title={lastError} />
      )}
    </Card>
  );
}
