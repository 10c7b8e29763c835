import { type ReactElement, useEffect } from 'react';
import { useArming, useIsArming } from '../../hooks/modes/useArming';
import { useIsMonitoringActive } from '../../hooks/monitoring/useMonitoring';
import { useDevices } from '../../hooks/useDevices';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useLocations } from '../../hooks/useLocations';
import { needsAttention } from '../../utils/modes/armingAttempts';
import { describeMode } from '../../utils/modes/describeMode';
import {
  findCurrentChoice,
  listModeChoices,
} from '../../utils/modes/modeChoices';
import { joinDetails } from '../../utils/text';
import { MODE_APPEARANCES, RadioRow, Spinner } from '../common';
import { ArmingResults } from './ArmingResults';

interface ModeChoicesProps {
  /** Undefined for all locations. */
  locationId?: string;
  /** Fires when the mode is confirmed and there is no result to read. */
  onFinish(): void;
}

export function ModeChoices({
  locationId,
  onFinish,
}: ModeChoicesProps): ReactElement {
  const locations = useLocations(locationId);
  const devices = useDevices(locationId);
  const isOffline = useIsOffline();
  const isArming = useIsArming(locations);
  const { attempts, applyModes } = useArming();
  const isMonitored = useIsMonitoringActive(
    locationId ? locations[0] : undefined,
  );
  const currentChoiceId = findCurrentChoice(locations)?.id;
  const pendingMode = attempts.find(({ status }) => status === 'pending')?.mode;

  // For one location, the mode button is enough to show a plain success.
  const showsResults = locationId
    ? attempts.some(needsAttention)
    : attempts.length > 0;
  const isFinished = attempts.length > 0 && !pendingMode && !showsResults;
  useEffect(() => {
    if (isFinished) {
      onFinish();
    }
  }, [isFinished, onFinish]);

  return (
    <>
      {listModeChoices(locations).map(({ id, kind, name, requests }) => (
        <RadioRow
          key={id}
          {...MODE_APPEARANCES[kind]}
          {...(requests.some(({ mode }) => mode.id === pendingMode?.id) && {
            trailing: <Spinner />,
          })}
          title={name}
          subtitle={joinDetails(
            describeMode(
              { deviceRules: requests.flatMap(({ mode }) => mode.deviceRules) },
              devices,
            ),
            kind === 'away' && isMonitored && 'monitored',
          )}
          selected={id === currentChoiceId}
          // Overlapping requests could reach the server out of order.
          disabled={isOffline || isArming}
          onPress={() => applyModes(requests)}
        />
      ))}
      {showsResults && (
        <ArmingResults
          attempts={attempts}
          onRetry={request => applyModes([request])}
        />
      )}
    </>
  );
}
