import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';

interface ReorderButtonsProps {
  /** The item's name, for screen readers. */
  name: string;
  index: number;
  itemCount: number;
  onMove(toIndex: number): void;
}

export function ReorderButtons({
  name,
  index,
  itemCount,
  onMove,
}: ReorderButtonsProps): ReactElement {
  return (
    <View style={styles.buttons}>
      <IconButton
        icon="arrow-upward"
        color="textMuted"
        accessibilityLabel={`Move ${name} up`}
        disabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon="arrow-downward"
        color="textMuted"
        accessibilityLabel={`Move ${name} down`}
        disabled={index === itemCount - 1}
        onPress={() => onMove(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row' } });
