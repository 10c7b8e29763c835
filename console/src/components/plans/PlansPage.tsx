'use client';

import type { AccountPlan, Tier } from '@lintel/domain';
import { Users } from 'lucide-react';
import type { ReactNode } from 'react';
import { callApi } from '../../lib/apiClient';
import { formatDate } from '../../lib/time';
import { PageHeader } from '../layout/PageHeader';
import { ActionButton } from '../ui/ActionButton';
import { Button } from '../ui/Button';
import { type DataTableProps, TitleCell } from '../ui/DataTable';
import { EmptyState } from '../ui/EmptyState';
import { ConfirmDialog } from '../ui/FormDialog';
import { Pill } from '../ui/Pill';
import { SearchTableCard } from '../ui/SearchTableCard';

const TIER_PILLS: Record<Tier, ReactNode> = {
  none: <Pill tint="grey">No plan</Pill>,
  trial: <Pill tint="blue">Trial</Pill>,
  paid: <Pill tint="green">Paid</Pill>,
};

function describeTerm({
  tier,
  trialEndsAt,
  renewsAt,
  cancelled,
}: AccountPlan): string {
  if (renewsAt) {
    return `${cancelled ? 'Ends' : 'Renews'} ${formatDate(renewsAt)}`;
  }
  return tier === 'trial' ? `Ends ${formatDate(trialEndsAt)}` : 'Ended';
}

const COLUMNS: DataTableProps<AccountPlan>['columns'] = {
  Account: ({ displayName, email }) => (
    <TitleCell title={displayName} subtitle={email} />
  ),
  Plan: ({ tier }) => TIER_PILLS[tier],
  Term: plan => <span className="whitespace-nowrap">{describeTerm(plan)}</span>,
  'Upgrade request': ({ upgradeRequestedAt }) =>
    upgradeRequestedAt ? (
      <Pill tint="orange">{formatDate(upgradeRequestedAt)}</Pill>
    ) : (
      <span className="text-muted">None</span>
    ),
};

function PlanActions({
  userId,
  email,
  tier,
  cancelled,
  entitled,
  upgradeRequestedAt,
}: AccountPlan): ReactNode {
  const params = { userId };
  return (
    <>
      {(tier !== 'paid' || cancelled) && (
        <ActionButton
          variant={upgradeRequestedAt ? 'primary' : 'secondary'}
          action={() => callApi('grantPlan', { params })}
          successMessage={`${email} now has the paid plan`}
        >
          Grant plan
        </ActionButton>
      )}
      {upgradeRequestedAt && (
        <ActionButton
          action={() => callApi('declineUpgradeRequest', { params })}
          successMessage="Request declined"
        >
          Decline
        </ActionButton>
      )}
      <ConfirmDialog
        trigger={
          entitled &&
          !upgradeRequestedAt && <Button variant="danger">End plan</Button>
        }
        title={`End the plan of ${email}?`}
        description="Monitoring, emergency response and video history stop now at all their locations. Open cases continue."
        submitLabel="End plan"
        successMessage="Plan ended"
        onSubmit={() => callApi('revokePlan', { params })}
      />
    </>
  );
}

export function PlansPage(): ReactNode {
  return (
    <>
      <PageHeader
        title="Plans"
        description="Lintel takes no payments. Grant the paid plan once a household has paid you."
      />
      <SearchTableCard
        title="Accounts"
        description="Upgrade requests come first."
        searchLabel="Search by name or email"
        queryKey="plans"
        loadPage={query => callApi('listAccountPlans', { query })}
        getKey={plan => plan.userId}
        columns={COLUMNS}
        renderActions={plan => <PlanActions {...plan} />}
        emptyState={
          <EmptyState
            icon={Users}
            title="No accounts yet"
            message="An account appears here when someone first signs in to the app."
          />
        }
      />
    </>
  );
}
