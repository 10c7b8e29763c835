'use client';

import { getCaseTitle, type QueuedCase } from '@lintel/domain';
import { Coffee, RadioTower, ShieldCheck, WifiOff } from 'lucide-react';
import Link from 'next/link';
import { useRouter } from 'next/navigation';
import type { ReactNode } from 'react';
import { callApi } from '../../lib/apiClient';
import { useQueue } from '../../lib/hooks/useQueue';
import { formatTime } from '../../lib/time';
import { PageHeader } from '../layout/PageHeader';
import { ActionButton } from '../ui/ActionButton';
import { Banner } from '../ui/Banner';
import { getButtonClasses } from '../ui/Button';
import { Card } from '../ui/Card';
import { DataTable, type DataTableProps, TitleCell } from '../ui/DataTable';
import { EmptyState } from '../ui/EmptyState';
import { Pill } from '../ui/Pill';
import { CaseIcon, DeliveryPill, ElapsedTime, StatusPill } from './CaseBadges';
import { QueueStats } from './QueueStats';

const COLUMNS: DataTableProps<QueuedCase>['columns'] = {
  Case: item => (
    <div className="flex items-center gap-3">
      <CaseIcon {...item} />
      <TitleCell
        title={getCaseTitle(item)}
        subtitle={`${item.locationName} · ${formatTime(item.createdAt)}`}
      />
    </div>
  ),
  Status: ({ status, undeliveredCancel }) =>
    undeliveredCancel ? (
      <Pill tint="orange">Cancel by phone</Pill>
    ) : (
      <StatusPill status={status} />
    ),
  Waiting: ({ waitingSince, unanswered }) =>
    waitingSince ? (
      <strong className={unanswered ? 'text-danger' : undefined}>
        <ElapsedTime since={waitingSince} /> {unanswered && 'overdue'}
      </strong>
    ) : (
      <span className="text-muted">Answered</span>
    ),
  Agent: ({ agent }) =>
    agent?.displayName ?? <span className="text-muted">Unclaimed</span>,
  'Alarm centre': ({ handOff }) =>
    handOff ? (
      <DeliveryPill state={handOff.cancelState ?? handOff.state} />
    ) : (
      <span className="text-muted">Not sent</span>
    ),
};

const EMPTY_QUEUE = (
  <EmptyState
    icon={ShieldCheck}
    title="No open cases"
    message="Keep the console open. A new case appears here with a chime."
  />
);
const UNKNOWN_QUEUE = (
  <EmptyState
    icon={WifiOff}
    title="The queue is not updating"
    message="Cases may be waiting. They appear here once the connection is back."
  />
);

function QueueAction({ item }: { item: QueuedCase }): ReactNode {
  const router = useRouter();
  const href = `/case/?id=${item.id}`;
  const caseName = `${getCaseTitle(item)} at ${item.locationName}`;

  async function claimCase(): Promise<void> {
    await callApi('claimCase', { params: { caseId: item.id } });
    router.push(href);
  }

  return item.agent || item.undeliveredCancel ? (
    <Link
      href={href}
      aria-label={`Open ${caseName}`}
      className={getButtonClasses()}
    >
      Open
    </Link>
  ) : (
    <ActionButton
      variant="primary"
      aria-label={`Claim ${caseName}`}
      action={claimCase}
    >
      Claim
    </ActionButton>
  );
}

export function QueuePage(): ReactNode {
  const { cases, staffMember, onDutyCount, receiverFailing, isConnectionLost } =
    useQueue();
  return (
    <>
      <PageHeader
        title="Queue"
        description="Emergency requests and alarms, as they happen."
      />
      {!staffMember.onDuty && (
        <Banner tint="orange" icon={Coffee} title="You are off duty">
          {onDutyCount === 0 &&
            'Households are told that no agent is available. '}
          Switch on “On duty” above when you can take cases.
        </Banner>
      )}
      {receiverFailing && (
        <Banner
          tint="red"
          icon={RadioTower}
          title="The alarm centre is not acknowledging signals"
        >
          Phone cases and cancellations through to them, and tell an operator.
        </Banner>
      )}
      <div className="flex flex-col gap-4 max-md:flex-col-reverse lg:gap-6">
        <QueueStats />
        <Card title="Open cases" description="Most urgent first.">
          <DataTable
            rows={cases}
            getKey={item => item.id}
            columns={COLUMNS}
            renderActions={item => <QueueAction item={item} />}
            emptyState={isConnectionLost ? UNKNOWN_QUEUE : EMPTY_QUEUE}
          />
        </Card>
      </div>
    </>
  );
}
