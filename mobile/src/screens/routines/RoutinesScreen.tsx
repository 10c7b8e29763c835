import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, Screen } from '../../components/common';
import { LocationChip } from '../../components/routines/LocationChip';
import { ModesPanel } from '../../components/routines/ModesPanel';
import { SchedulePanel } from '../../components/routines/SchedulePanel';
import { useLocations } from '../../hooks/useLocations';
import { usePreference } from '../../hooks/usePreference';
import { spacing } from '../../theme';

const PANEL_NAMES = ['Schedule', 'Modes'] as const;

export function RoutinesScreen(): ReactElement | null {
  const ownedLocations = useLocations().filter(({ role }) => role === 'owner');
  // Shared with the Dashboard, so that both tabs show the same location.
  const [selection, setSelection] = usePreference('locationSelection');
  const [panelName, setPanelName] =
    useState<(typeof PANEL_NAMES)[number]>('Schedule');
  const location =
    ownedLocations.find(({ id }) => id === selection) ?? ownedLocations[0];

  // The navigator removes this tab when the user owns no location.
  if (!location) {
    return null;
  }
  return (
    <Screen
      title="Routines"
      headerAction={
        ownedLocations.length > 1 && (
          <LocationChip
            locations={ownedLocations}
            selectedLocation={location}
            onSelect={setSelection}
          />
        )
      }
    >
      <View role="radiogroup" aria-label="Show" style={styles.panelChoice}>
        {PANEL_NAMES.map(name => (
          <Chip
            key={name}
            role="radio"
            label={name}
            selected={name === panelName}
            onPress={() => setPanelName(name)}
          />
        ))}
      </View>
      {panelName === 'Schedule' ? (
        <SchedulePanel location={location} />
      ) : (
        <ModesPanel location={location} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panelChoice: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
