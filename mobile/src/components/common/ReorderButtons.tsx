import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';

interface ReorderButtonsProps {
  /** The item's name, for screen readers. */
  name: string;
  index: number;
  itemCount: number;
  disabled?: boolean;
  onMove(toIndex: number): void;
}

export function ReorderButtons({
  name,
  index,
  itemCount,
  disabled = false,
  onMove,
}: ReorderButtonsProps): ReactElement {
  return (
    <View style={styles.buttons}>
      <IconButton
        icon="arrow-upward"
        color="textMuted"
        accessibilityLabel={`Move ${name} up`}
        disabled={disabled || index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon="arrow-downward"
        color="textMuted"
        accessibilityLabel={`Move ${name} down`}
        disabled={disabled || index === itemCount - 1}
        onPress={() => onMove(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row' } });
