import type {
  Location,
  Monitoring,
  MonitoringSettings,
  MonitoringStatus,
} from '@lintel/domain';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { monitoringService } from '../../api/services/monitoringService';
import { type QueryResult, useApiCall } from '../useApiCall';
import { type AsyncAction, useAsyncAction } from '../useAsyncAction';
import { useAppDispatch } from '../useStore';

type SettingsChange = Partial<MonitoringSettings>;

export interface MonitoringEditor {
  locationId: string;
  monitoring: Monitoring;
  /** Rejects on failure, for a form that shows the error itself. */
  saveChange(change: SettingsChange): Promise<void>;
  /** Shows a failure as a toast. Disable controls while it is pending: each save sends every setting. */
  change: AsyncAction<[SettingsChange]>;
}

export function useMonitoringStatus(
  locationId: string,
): QueryResult<MonitoringStatus> {
  return monitoringService.useGetMonitoringStatusQuery({
    params: { locationId },
  });
}

/** True only once the server says that monitoring is on and can see. */
export function useIsMonitoringActive(location: Location | undefined): boolean {
  const { currentData } = monitoringService.useGetMonitoringStatusQuery(
    location?.monitoringEnabled
      ? { params: { locationId: location.id } }
      : skipToken,
  );
  return currentData?.state === 'active';
}

export function useMonitoring(locationId: string): QueryResult<Monitoring> {
  return monitoringService.useGetMonitoringQuery({ params: { locationId } });
}

export function useMonitoringEditor(
  locationId: string,
  monitoring: Monitoring,
): MonitoringEditor {
  const dispatch = useAppDispatch();
  const setMonitoring = useApiCall(monitoringService.endpoints.setMonitoring);

  async function saveChange(change: SettingsChange): Promise<void> {
    const { state, problem, hasSafeWord, ...settings } = monitoring;
    const params = { locationId };
    const saved = await setMonitoring({
      params,
      body: { ...settings, ...change },
    });
    // The next change must start from this result, even before the refetch completes.
    dispatch(
      monitoringService.util.upsertQueryEntries(
        [{ endpointName: 'getMonitoring', arg: { params }, value: saved }],
        { ignoreEarlierFetches: true },
      ),
    );
  }

  const change = useAsyncAction('Could not change monitoring', saveChange);
  return { locationId, monitoring, saveChange, change };
}
