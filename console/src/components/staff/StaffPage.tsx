'use client';

import { staffInputSchema, type StaffMember } from '@lintel/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { UserPlus } from 'lucide-react';
import type { ReactNode } from 'react';
import { callApi } from '../../lib/apiClient';
import { useQueue } from '../../lib/hooks/useQueue';
import { PageHeader } from '../layout/PageHeader';
import { ActionButton } from '../ui/ActionButton';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DataTable, type DataTableProps, TitleCell } from '../ui/DataTable';
import { RadioField, TextField } from '../ui/Fields';
import { ConfirmDialog, FormDialog } from '../ui/FormDialog';
import { Pill } from '../ui/Pill';
import { QueryContent } from '../ui/QueryContent';

const ROLE_OPTIONS = [
  { value: 'agent', label: 'Agent', hint: 'Takes cases.' },
  {
    value: 'operator',
    label: 'Operator',
    hint: 'Also manages staff, plans and the alarm receiver.',
  },
];

const COLUMNS: DataTableProps<StaffMember>['columns'] = {
  Name: ({ displayName, email }) => (
    <TitleCell title={displayName} subtitle={email} />
  ),
  Role: ({ role }) => ROLE_OPTIONS.find(({ value }) => value === role)?.label,
  Status: ({ onDuty }) =>
    onDuty ? (
      <Pill tint="green">On duty</Pill>
    ) : (
      <Pill tint="grey">Off duty</Pill>
    ),
};

function StaffActions({ id, displayName, role }: StaffMember): ReactNode {
  const params = { staffId: id };
  const otherRole = role === 'agent' ? 'operator' : 'agent';
  return (
    <>
      <ActionButton
        action={() =>
          callApi('setStaffRole', { params, body: { role: otherRole } })
        }
        successMessage={`${displayName} is now an ${otherRole}`}
      >
        Make {otherRole}
      </ActionButton>
      <ConfirmDialog
        trigger={<Button variant="danger">Remove</Button>}
        title={`Remove ${displayName}?`}
        description="They are signed out at once, and their open cases return to the queue."
        submitLabel="Remove"
        successMessage={`${displayName} was removed`}
        onSubmit={() => callApi('removeStaffMember', { params })}
      />
    </>
  );
}

export function StaffPage(): ReactNode {
  const { staffMember, onDutyCount } = useQueue();
  const query = useQuery({
    queryKey: ['staff', onDutyCount],
    queryFn: () => callApi('listStaff', {}),
    placeholderData: keepPreviousData,
  });
  return (
    <>
      <PageHeader
        title="Staff"
        description="Everyone who can sign in to this console."
      >
        <FormDialog
          trigger={
            <Button variant="primary" icon={UserPlus}>
              Add staff member
            </Button>
          }
          title="Add a staff member"
          description="Lintel sends no invitation, so give them this console’s address. They sign in with a code sent to their email."
          schema={staffInputSchema}
          defaultValues={{ role: 'agent' }}
          submitLabel="Add"
          successMessage="Staff member added"
          onSubmit={body => callApi('addStaffMember', { body })}
        >
          <TextField
            name="displayName"
            label="Name"
            hint="Households see this name."
          />
          <TextField name="email" label="Work email" type="email" />
          <RadioField name="role" label="Role" options={ROLE_OPTIONS} />
        </FormDialog>
      </PageHeader>
      <Card title="Agents and operators">
        <QueryContent query={query}>
          {({ items }) => (
            <DataTable
              rows={items}
              getKey={member => member.id}
              columns={COLUMNS}
              renderActions={member =>
                member.id === staffMember.id ? (
                  <span className="text-muted">This is you</span>
                ) : (
                  <StaffActions {...member} />
                )
              }
            />
          )}
        </QueryContent>
      </Card>
    </>
  );
}
