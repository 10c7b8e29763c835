import { type ReceiverAccount, routes } from '@lintel/domain';
import { House } from 'lucide-react';
import type { ReactNode } from 'react';
import { callApi } from '../../lib/apiClient';
import { Button } from '../ui/Button';
import { type DataTableProps, TitleCell } from '../ui/DataTable';
import { EmptyState } from '../ui/EmptyState';
import { TextField } from '../ui/Fields';
import { FormDialog } from '../ui/FormDialog';
import { SearchTableCard } from '../ui/SearchTableCard';

const COLUMNS: DataTableProps<ReceiverAccount>['columns'] = {
  Location: ({ locationName, ownerEmail }) => (
    <TitleCell title={locationName} subtitle={ownerEmail} />
  ),
  Address: ({ dispatchAddress }) => (
    <span className="wrap-anywhere">{dispatchAddress}</span>
  ),
  Account: ({ accountNumber }) => (
    <span className="font-mono">{accountNumber}</span>
  ),
};

function AccountNumberDialog({
  locationId,
  locationName,
  accountNumber,
}: ReceiverAccount): ReactNode {
  return (
    <FormDialog
      trigger={<Button>Change number</Button>}
      title={`Account number of ${locationName}`}
      description="It must match the number under which the alarm centre has this address. A wrong number sends help to another home."
      schema={routes.setReceiverAccount.body}
      defaultValues={{ accountNumber }}
      submitLabel="Save"
      successMessage="Account number saved"
      onSubmit={body =>
        callApi('setReceiverAccount', { params: { locationId }, body })
      }
    >
      <TextField
        name="accountNumber"
        label="Account number"
        spellCheck={false}
      />
    </FormDialog>
  );
}

export function AccountNumbersCard(): ReactNode {
  return (
    <SearchTableCard
      title="Account numbers"
      description="A signal carries only this number. Register each address with the alarm centre."
      searchLabel="Search locations"
      queryKey="receiverAccounts"
      loadPage={query => callApi('listReceiverAccounts', { query })}
      getKey={account => account.locationId}
      columns={COLUMNS}
      renderActions={account => <AccountNumberDialog {...account} />}
      emptyState={
        <EmptyState
          icon={House}
          title="No locations yet"
          message="Locations in the United States appear here once they have an address."
        />
      }
    />
  );
}
