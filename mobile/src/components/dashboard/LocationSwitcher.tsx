import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  useLocationName,
  useSelectedLocationId,
} from '../../hooks/useLocations';
import { sizes, spacing } from '../../theme';
import { Icon, Text, Touchable } from '../common';
import { LocationSheet } from './LocationSheet';

export function LocationSwitcher(): ReactElement {
  const name = useLocationName(useSelectedLocationId()) ?? 'All locations';
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={`Location: ${name}`}
        accessibilityHint="Switches location"
        onPress={() => setIsOpen(true)}
        style={styles.switcher}
      >
        <Text variant="screen" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Icon name="expand-more" />
      </Touchable>
      {isOpen && <LocationSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  switcher: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  name: { flexShrink: 1 },
});
