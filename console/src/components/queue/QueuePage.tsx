'use client';

import { getCaseTitle, type QueuedCase } from '@lintel/domain';
import { Coffee, RadioTower, ShieldCheck } from 'lucide-react';
import Link from 'next/link';
import { useRouter } from 'next/navigation';
import type { ReactNode } from 'react';
import { callApi } from '../../lib/apiClient';
import { useAction } from '../../lib/hooks/useAction';
import { useQueue } from '../../lib/hooks/useQueue';
import { formatTime } from '../../lib/time';
import { PageHeader } from '../layout/PageHeader';
import { Banner } from '../ui/Banner';
import { Button, getButtonClasses } from '../ui/Button';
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

function QueueAction({ item }: { item: QueuedCase }): ReactNode {
  const router = useRouter();
  const href = `/case/?id=${item.id}`;
  const caseName = `${getCaseTitle(item)} at ${item.locationName}`;
  const claim = useAction(async () => {
    await callApi('claimCase', { params: { caseId: item.id } });
    router.push(href);
  });
  return item.agent || item.undeliveredCancel ? (
    <Link
      href={href}
      aria-label={`Open ${caseName}`}
      className={getButtonClasses()}
    >
      Open
    </Link>
  ) : (
    <Button
      variant="primary"
      aria-label={`Claim ${caseName}`}
      loading={claim.isPending}
      onClick={() => claim.mutate()}
    >
      Claim
    </Button>
  );
}

export function QueuePage(): ReactNode {
  const { cases, staffMember, onDutyCount, receiverFailing } = useQueue();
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
      <QueueStats />
      <Card title="Open cases" description="Most urgent first.">
        <DataTable
          rows={cases}
          getKey={item => item.id}
          columns={COLUMNS}
          renderActions={item => <QueueAction item={item} />}
          emptyState={
            <EmptyState
              icon={ShieldCheck}
              title="No open cases"
              message="Keep the console open. A new case appears here with a chime."
            />
          }
        />
      </Card>
    </>
  );
}
