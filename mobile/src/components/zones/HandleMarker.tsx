import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii } from '../../theme';
import type { Handle } from '../../utils/zones/zoneGeometry';
import { Icon } from '../common';

const MARKER_SIZE = 20;

interface HandleMarkerProps {
  handle: Handle;
  isSelected: boolean;
}

export function HandleMarker({
  handle: { kind, position },
  isSelected,
}: HandleMarkerProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.marker,
        styles[kind],
        isSelected && styles.selected,
        { left: `${position.x * 100}%`, top: `${position.y * 100}%` },
      ]}
    >
      {kind === 'midpoint' && <Icon name="add" size={16} color="onFill" />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    marginTop: -MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  vertex: {
    borderWidth: 3,
    borderColor: colors.primaryFill,
    backgroundColor: colors.onFill,
  },
  midpoint: {
    backgroundColor: colors.primaryFill,
    transform: [{ scale: 0.75 }],
  },
  selected: {
    borderColor: colors.onFill,
    backgroundColor: colors.primaryFill,
    transform: [{ scale: 1.25 }],
  },
}));
