import type { Page, Passkey, Session, User } from '@lintel/domain';
import { accountService } from '../../api/services/accountService';
import { showToast } from '../../utils/toast';
import { type QueryResult, useApiCall } from '../useApiCall';
import type { AsyncAction } from '../useAsyncAction';
import { useConfirmedAction } from '../useConfirmedAction';
import { useEndSession } from '../useSession';

const { endpoints } = accountService;

export function useSetDisplayName(): (displayName: string) => Promise<User> {
  const updateProfile = useApiCall(endpoints.updateProfile);
  return displayName => updateProfile({ body: { displayName } });
}

export function usePasskeys(): QueryResult<Page<Passkey>> {
  return accountService.useListPasskeysQuery();
}

export function useDeletePasskey({ id, name }: Passkey): AsyncAction {
  const deletePasskey = useApiCall(endpoints.deletePasskey);
  return useConfirmedAction(
    {
      title: `Delete the passkey from ${name}?`,
      message: 'You can still sign in with a code by email.',
      confirmLabel: 'Delete',
      failureTitle: 'Could not delete the passkey',
    },
    () => deletePasskey({ params: { passkeyId: id } }),
  );
}

export function useSessions(): QueryResult<Page<Session>> {
  return accountService.useListSessionsQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
}

export function useRevokeSession({ id, phoneName }: Session): AsyncAction {
  const revokeSession = useApiCall(endpoints.revokeSession);
  return useConfirmedAction(
    {
      title: `Sign out ${phoneName}?`,
      message: 'It loses access and stops getting alerts at once.',
      confirmLabel: 'Sign out',
      failureTitle: `Could not sign out ${phoneName}`,
    },
    () => revokeSession({ params: { sessionId: id } }),
  );
}

export function useDeleteAccount(): AsyncAction {
  const endSession = useEndSession();
  const deleteAccount = useApiCall(endpoints.deleteAccount);
  return useConfirmedAction(
    {
      title: 'Delete your account?',
      message: 'This can’t be undone.',
      confirmLabel: 'Delete forever',
      failureTitle: 'Could not delete your account',
    },
    async () => {
      await endSession(() => deleteAccount());
      showToast('success', 'Your account is deleted');
    },
  );
}
