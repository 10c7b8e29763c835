import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../theme';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

interface RadioRowProps extends RowProps {
  selected: boolean;
  onPress(): void;
}

export function RadioRow({ selected, ...props }: RadioRowProps): ReactElement {
  return (
    <Row
      role="radio"
      aria-checked={selected}
      trailing={
        <View style={styles.check}>
          {selected && <Icon name="check-circle" color="primary" />}
        </View>
      }
      {...props}
    />
  );
}

// A constant width keeps the text from wrapping differently once the row is selected.
const styles = StyleSheet.create({ check: { width: sizes.icon } });
