import type { Device, Location } from '@lintel/domain';
import { type ReactElement, useEffect, useRef } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { type ArmingAttempt, useArming } from '../../hooks/modes/useArming';
import { useIsOffline } from '../../hooks/useIsOffline';
import { createThemedStyles, radii, spacing } from '../../theme';
import { describeMode } from '../../utils/modes/describeMode';
import {
  findCurrentChoice,
  listModeChoices,
  type ModeChoice,
} from '../../utils/modes/modeChoices';
import { joinDetails } from '../../utils/text';
import { showToast } from '../../utils/toast';
import { MODE_APPEARANCES, RadioRow, Sheet, Spinner } from '../common';
import { ArmingResultRow } from './ArmingResultRow';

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
  const styles = useStyles();
  const isOffline = useIsOffline();
  const { attemptByLocationId, applyMode } = useArming();
  const isOpenRef = useRef(false);
  useEffect(() => {
    isOpenRef.current = true;
    return () => {
      isOpenRef.current = false;
    };
  }, []);

  const onlyLocation = locations.length === 1 ? locations[0] : undefined;
  const currentChoiceId = findCurrentChoice(locations)?.id;
  const isMonitored = locations.every(
    ({ monitoringEnabled, entitled }) => monitoringEnabled && entitled,
  );
  const attempts = Object.values(attemptByLocationId);
  const pendingMode = attempts.find(
    attempt => attempt?.status === 'pending',
  )?.mode;
  const hasResults = attempts.length > 0 && !(onlyLocation && pendingMode);

  function reportAttempt({
    mode,
    status,
    message,
    isEndedBySchedule,
  }: ArmingAttempt): void {
    const { name = '' } =
      locations.find(({ id }) => id === mode.locationId) ?? {};
    if (!isOpenRef.current && status !== 'confirmed') {
      showToast('warning', name, message);
      return;
    }
    AccessibilityInfo.announceForAccessibility(`${name}. ${message}`);
    if (
      isOpenRef.current &&
      onlyLocation &&
      status === 'confirmed' &&
      !isEndedBySchedule
    ) {
      onClose();
    }
  }

  function applyModes(modes: ModeChoice['modes']): void {
    modes.forEach(mode => void applyMode(mode).then(reportAttempt));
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
          disabled={isOffline || pendingMode !== undefined}
          onPress={() => applyModes(modes)}
        />
      ))}
      {hasResults && (
        <View role="list" aria-label="Results" style={styles.results}>
          {locations.map(location => {
            const attempt = attemptByLocationId[location.id];
            return (
              attempt && (
                <ArmingResultRow
                  key={location.id}
                  location={location}
                  attempt={attempt}
                  onRetry={() => applyModes([attempt.mode])}
                />
              )
            );
          })}
        </View>
      )}
    </Sheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  results: {
    gap: spacing.md,
    marginTop: spacing.sm,
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
}));
