import type { Label, NotificationPref, Page } from '@lintel/domain';
import { notificationService } from '../../api/services/notificationService';
import { type QueryResult, useApiCall } from '../useApiCall';
import { type AsyncAction, useAsyncAction } from '../useAsyncAction';

export function useNotificationPrefs(): QueryResult<Page<NotificationPref>> {
  return notificationService.useListNotificationPrefsQuery();
}

export function useSetNotificationPref(
  label: Label,
): AsyncAction<[enabled: boolean]> {
  const setPref = useApiCall(notificationService.endpoints.setNotificationPref);
  return useAsyncAction('Could not change the setting', enabled =>
    setPref({ params: { label }, body: { enabled } }),
  );
}
