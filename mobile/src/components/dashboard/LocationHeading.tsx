import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocation } from '../../hooks/useLocations';
import { findMode } from '../../utils/modes/describeMode';
import { MODE_APPEARANCES, Pill, Section } from '../common';

/** Titles a location's tiles under "All locations". */
export function LocationHeading({
  locationId,
}: {
  locationId: string;
}): ReactElement | null {
  const location = useLocation(locationId);
  if (!location) {
    return null;
  }
  const mode = findMode(location, location.currentModeId);
  return (
    <Section
      title={location.name}
      action={
        mode && (
          <View style={styles.mode}>
            <Pill label={mode.name} {...MODE_APPEARANCES[mode.kind]} />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ mode: { maxWidth: '50%' } });
