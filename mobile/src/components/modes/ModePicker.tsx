import type { Device, Location } from '@lintel/domain';
import { type ReactElement, useEffect } from 'react';
import { useArming } from '../../hooks/modes/useArming';
import { useIsMonitoringActive } from '../../hooks/monitoring/useMonitoring';
import { useIsOffline } from '../../hooks/useIsOffline';
import { describeMode } from '../../utils/modes/describeMode';
import {
  findCurrentChoice,
  listModeChoices,
  type ModeChoice,
} from '../../utils/modes/modeChoices';
import { joinDetails } from '../../utils/text';
import { MODE_APPEARANCES, RadioRow, Sheet, Spinner } from '../common';
import { ArmingResults } from './ArmingResults';

interface ModePickerProps {
  locations: Location[];
  devices: Device[];
  onClose(): void;
}

export function ModePicker({
  locations,
  devices,
  onClose,
}: ModePickerProps): ReactElement {
  const isOffline = useIsOffline();
  const { attempts, applyMode } = useArming();
  const onlyLocation = locations.length === 1 ? locations[0] : undefined;
  const currentChoiceId = findCurrentChoice(locations)?.id;
  const pendingMode = attempts.find(({ status }) => status === 'pending')?.mode;
  const isMonitored = useIsMonitoringActive(onlyLocation);

  // For one location, the mode button is enough to show a plain success.
  const showsResults = attempts.some(
    ({ status, isEndedBySchedule }) =>
      !onlyLocation ||
      isEndedBySchedule ||
      (status !== 'pending' && status !== 'confirmed'),
  );
  const isFinished = attempts.length > 0 && !pendingMode && !showsResults;
  useEffect(() => {
    if (isFinished) {
      onClose();
    }
  }, [isFinished, onClose]);

  function applyModes(modes: ModeChoice['modes']): void {
    for (const location of locations) {
      const mode = modes.find(({ locationId }) => locationId === location.id);
      if (mode) {
        void applyMode(location, mode);
      }
    }
  }

  return (
    <Sheet
      title={`Set mode for ${onlyLocation?.name ?? 'all locations'}`}
      onClose={onClose}
    >
      {listModeChoices(locations).map(({ id, kind, name, modes }) => (
        <RadioRow
          key={id}
          {...MODE_APPEARANCES[kind]}
          {...(modes.some(mode => mode.id === pendingMode?.id) && {
            trailing: <Spinner />,
          })}
          title={name}
          subtitle={joinDetails(
            describeMode(
              { deviceRules: modes.flatMap(mode => mode.deviceRules) },
              devices,
            ),
            kind === 'away' && isMonitored && 'monitored',
          )}
          selected={id === currentChoiceId}
          // Overlapping requests could reach the server out of order.
          disabled={isOffline || pendingMode !== undefined}
          onPress={() => applyModes(modes)}
        />
      ))}
      {showsResults && (
        <ArmingResults
          locations={locations}
          attempts={attempts}
          onRetry={applyMode}
        />
      )}
    </Sheet>
  );
}
