import { SECOND_MS } from '@lintel/domain';
import { useEffect, useState } from 'react';
import { notificationService } from '../../api/services/notificationService';
import { useApiCall } from '../useApiCall';
import { useAsyncAction } from '../useAsyncAction';
import { useServices } from '../useServices';

const ARRIVAL_TIMEOUT_MS = 10 * SECOND_MS;

/** `blocked`: the push reached the phone, but the app may not display notifications. */
type ArrivalStatus = 'arrived' | 'blocked';
export type TestAlertStatus = 'idle' | 'waiting' | 'timedOut' | ArrivalStatus;

/** Records pushes by id, because one can arrive before the response that names it. */
function usePushArrivals(): Partial<Record<string, ArrivalStatus>> {
  const { push } = useServices();
  const [arrivals, setArrivals] = useState<Record<string, ArrivalStatus>>({});

  useEffect(
    () =>
      push.onMessage(({ id, target }, isDisplayed) => {
        if (target.type === 'settings') {
          const status = isDisplayed ? 'arrived' : 'blocked';
          setArrivals(previous => ({ ...previous, [id]: status }));
        }
      }),
    [push],
  );

  return arrivals;
}

export function useTestAlert(): {
  status: TestAlertStatus;
  sendAlert(): Promise<void>;
} {
  const sendTestAlert = useApiCall(notificationService.endpoints.sendTestAlert);
  const arrivals = usePushArrivals();
  const [alertId, setAlertId] = useState<string | null>(null);
  const [timedOutId, setTimedOutId] = useState<string | null>(null);

  const sending = useAsyncAction('Could not send the test alert', async () => {
    setAlertId(null);
    setAlertId((await sendTestAlert()).alertId);
  });

  useEffect(() => {
    if (!alertId) {
      return;
    }
    const timer = setTimeout(() => setTimedOutId(alertId), ARRIVAL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [alertId]);

  function getStatus(): TestAlertStatus {
    if (!alertId) {
      return sending.isPending ? 'waiting' : 'idle';
    }
    return (
      arrivals[alertId] ?? (alertId === timedOutId ? 'timedOut' : 'waiting')
    );
  }

  return { status: getStatus(), sendAlert: sending.run };
}
