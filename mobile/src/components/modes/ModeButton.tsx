import type { Device } from '@lintel/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useNextScheduledChange } from '../../hooks/modes/useNextScheduledChange';
import { useDevices } from '../../hooks/useDevices';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useLocations } from '../../hooks/useLocations';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsDashboardCurrent } from '../../store/selectors';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { findCurrentChoice } from '../../utils/modes/modeChoices';
import { formatCount } from '../../utils/text';
import { Icon, MODE_APPEARANCES, Text, Touchable } from '../common';

interface ModeButtonProps {
  /** Undefined for all locations. */
  locationId?: string;
  onPress(): void;
}

/** Cached confirmations are never shown as current. */
function useConfirmationText(devices: Device[]): string {
  const isOffline = useIsOffline();
  const isCurrent = useAppSelector(selectIsDashboardCurrent);
  if (isOffline) {
    return 'Can’t be changed while offline';
  }
  if (!isCurrent) {
    return 'Checking cameras…';
  }
  if (devices.length === 0) {
    return 'No cameras yet';
  }
  const confirmedCount = devices.filter(({ confirmed }) => confirmed).length;
  return `${confirmedCount} of ${formatCount(devices.length, 'camera')} confirmed`;
}

export function ModeButton({
  locationId,
  onPress,
}: ModeButtonProps): ReactElement {
  const styles = useStyles();
  const isOffline = useIsOffline();
  const locations = useLocations(locationId);
  const confirmationText = useConfirmationText(useDevices(locationId));
  const nextChange = useNextScheduledChange(locations);
  // Alone, "Disarmed at 7:00 AM" would read as something that has happened.
  const scheduleText = nextChange && `Next: ${nextChange}`;
  const choice = findCurrentChoice(locations);
  const name = choice?.name ?? 'Mixed';

  return (
    <Touchable
      aria-label={[`Mode: ${name}`, confirmationText, scheduleText]
        .filter(Boolean)
        .join('. ')}
      accessibilityHint="Opens the mode picker"
      disabled={isOffline}
      onPress={onPress}
      style={[
        styles.button,
        choice?.kind === 'disarmed' && styles.disarmed,
        isOffline && styles.offline,
      ]}
    >
      <View style={styles.summary}>
        <View style={styles.icon}>
          <Icon
            name={choice ? MODE_APPEARANCES[choice.kind].icon : 'security'}
            size={sizes.iconLarge}
            color="onFill"
          />
        </View>
        <View style={styles.text}>
          <Text variant="screen" color="onFill">
            {name}
          </Text>
          <Text variant="secondary" color="onFill">
            {confirmationText}
          </Text>
        </View>
        {!isOffline && <Icon name="unfold-more" color="onFill" />}
      </View>
      {scheduleText && (
        <View style={styles.schedule}>
          <Icon name="schedule" size={18} color="onFill" />
          <Text variant="secondary" color="onFill" style={styles.text}>
            {scheduleText}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.primaryFill,
  },
  disarmed: { backgroundColor: colors.neutralFill },
  // Not faded like other disabled controls: the last known mode must stay legible.
  offline: { backgroundColor: colors.disabledFill, opacity: 1 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  icon: {
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.onFillSubtle,
  },
  text: { flex: 1 },
  schedule: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.onFillSubtle,
  },
}));
