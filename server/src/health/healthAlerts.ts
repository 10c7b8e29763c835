import type { NewAlert } from '../alerts/outboxQueries';
import type { HealthProblem } from './healthQueries';

interface ProblemText {
  title: string;
  body: string;
  resolvedTitle: string;
}

function describeProblem({
  kind,
  locationName,
  deviceName,
  batteryPct,
}: HealthProblem): ProblemText {
  switch (kind) {
    case 'locationOffline':
      return {
        title: `${locationName} is offline`,
        body: 'No camera there can be reached, so you will get no alerts from it. Check its power and internet.',
        resolvedTitle: `${locationName} is back online`,
      };
    case 'deviceOffline':
      return {
        title: `${deviceName} is offline`,
        body: `${locationName} · Check its power and network.`,
        resolvedTitle: `${deviceName} is back online`,
      };
    case 'batteryLow':
      return {
        title: `${deviceName} battery is low`,
        body: `${locationName} · ${batteryPct}% left. Charge it soon.`,
        resolvedTitle: `${deviceName} battery is no longer low`,
      };
    case 'recordingFailed':
      return {
        title: `${deviceName} is not recording`,
        body: `${locationName} · The hub keeps retrying. Restart the camera if this lasts.`,
        resolvedTitle: `${deviceName} can record again`,
      };
  }
}

export function buildProblemAlert(problem: HealthProblem): NewAlert {
  const { kind, locationId, deviceId } = problem;
  const { title, body } = describeProblem(problem);
  return {
    locationId,
    category: 'health',
    title,
    body,
    collapseKey: `${kind}:${deviceId ?? locationId}`,
    sound: true,
    target: deviceId
      ? { type: 'device', deviceId }
      : { type: 'location', locationId },
  };
}

/** Quietly replaces the problem's notification. */
export function buildResolvedAlert(problem: HealthProblem): NewAlert {
  return {
    ...buildProblemAlert(problem),
    title: describeProblem(problem).resolvedTitle,
    body: problem.deviceId
      ? problem.locationName
      : 'Alerts from there reach you again.',
    sound: false,
  };
}
