'use client';

import { getCaseTitle, type ReceiverHealth, SECOND_MS } from '@lintel/domain';
import { useQuery } from '@tanstack/react-query';
import { RadioTower, Unplug } from 'lucide-react';
import type { ReactNode } from 'react';
import { callApi } from '../../lib/apiClient';
import { formatTime } from '../../lib/time';
import { PageHeader } from '../layout/PageHeader';
import { DeliveryPill } from '../queue/CaseBadges';
import { Card, CARD_CLASSES } from '../ui/Card';
import { DataTable, type DataTableProps, TitleCell } from '../ui/DataTable';
import { EmptyState } from '../ui/EmptyState';
import { QueryContent } from '../ui/QueryContent';
import { AccountNumbersCard } from './AccountNumbersCard';
import { LinkCard } from './LinkCard';

const REFRESH_INTERVAL_MS = 5 * SECOND_MS;

type Signal = ReceiverHealth['signals'][number];

function describeSignal({ kind, caseType }: Signal): string {
  const caseTitle = caseType
    ? getCaseTitle({ type: caseType, practice: false })
    : 'Deleted case';
  return kind === 'cancel' ? `Cancellation: ${caseTitle}` : caseTitle;
}

const SIGNAL_COLUMNS: DataTableProps<Signal>['columns'] = {
  Signal: signal => (
    <TitleCell
      title={describeSignal(signal)}
      subtitle={`${signal.eventCode} · ${formatTime(signal.createdAt)}`}
    />
  ),
  Account: ({ accountNumber }) => accountNumber,
  Status: ({ state }) => <DeliveryPill state={state} />,
  Problem: ({ lastError, retrying }) =>
    lastError ? (
      `${lastError} ${retrying ? 'Retrying.' : 'No longer retrying.'}`
    ) : (
      <span className="text-muted">None</span>
    ),
};

function HealthCards({ health }: { health: ReceiverHealth }): ReactNode {
  if (health.links.length === 0) {
    return (
      <div className={CARD_CLASSES}>
        <EmptyState
          icon={Unplug}
          title="No alarm receiver is set"
          message="Cases reach only your own agents. To hand them to an alarm centre, set RECEIVER_URL on the server and restart it."
        />
      </div>
    );
  }
  return (
    <>
      <div className="flex flex-wrap gap-4 *:flex-1 *:basis-80 lg:gap-6">
        {health.links.map(link => (
          <LinkCard key={link.role} link={link} health={health} />
        ))}
      </div>
      <Card title="Latest signals">
        <DataTable
          rows={health.signals}
          getKey={signal => signal.id}
          columns={SIGNAL_COLUMNS}
          emptyState={
            <EmptyState
              icon={RadioTower}
              title="No signals yet"
              message="Cases and cancellations appear here when they are handed on."
            />
          }
        />
      </Card>
    </>
  );
}

export function ReceiverPage(): ReactNode {
  const query = useQuery({
    queryKey: ['receiver'],
    queryFn: () => callApi('getReceiverHealth', {}),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  return (
    <>
      <PageHeader
        title="Alarm receiver"
        description="The SIA DC-09 link to your alarm centre."
      />
      <QueryContent query={query}>
        {health => <HealthCards health={health} />}
      </QueryContent>
      <AccountNumbersCard />
    </>
  );
}
