import { MAX_ZONE_POINTS, MIN_ZONE_POINTS, type Point } from '@lintel/domain';
import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { createThemedStyles, spacing } from '../../theme';
import {
  getSelectedPolygon,
  type ZoneDraftProps,
} from '../../utils/zones/zoneDraft';
import { snapPoint, translatePoint } from '../../utils/zones/zoneGeometry';
import { Button, IconButton, Text } from '../common';

/** Larger than the snap distance, so that a point can leave the frame's edge. */
const STEP = 0.05;

const DIRECTIONS = [
  { name: 'left', icon: 'arrow-back', offset: { x: -STEP, y: 0 } },
  { name: 'up', icon: 'arrow-upward', offset: { x: 0, y: -STEP } },
  { name: 'down', icon: 'arrow-downward', offset: { x: 0, y: STEP } },
  { name: 'right', icon: 'arrow-forward', offset: { x: STEP, y: 0 } },
] as const;

function describePosition({ x, y }: Point): string {
  return `${Math.round(x * 100)}% across, ${Math.round(y * 100)}% down`;
}

/** Buttons for everything that a drag does to the selected vertex. */
export function PointControls({
  draft,
  actions,
  pointIndex,
}: ZoneDraftProps & { pointIndex: number }): ReactElement | null {
  const styles = useStyles();
  const polygon = getSelectedPolygon(draft);
  const point = polygon[pointIndex];
  const positions = polygon.map(describePosition);

  function selectAdjacentPoint(step: number): void {
    const index = (pointIndex + step + polygon.length) % polygon.length;
    actions.setSelection({ zoneIndex: draft.zoneIndex, pointIndex: index });
    AccessibilityInfo.announceForAccessibility(
      `Point ${index + 1}, ${positions[index]}`,
    );
  }

  function movePoint(position: Point): void {
    actions.movePoint({ pointIndex, position });
    AccessibilityInfo.announceForAccessibility(describePosition(position));
  }

  if (!point) {
    return null;
  }
  return (
    <View style={styles.controls}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          accessibilityLabel="Previous point"
          onPress={() => selectAdjacentPoint(-1)}
        />
        <View accessible style={styles.position}>
          <Text variant="secondaryStrong" align="center">
            Point {pointIndex + 1} of {polygon.length}
          </Text>
          <Text variant="caption" color="textMuted" align="center">
            {positions[pointIndex]}
          </Text>
        </View>
        <IconButton
          icon="chevron-right"
          accessibilityLabel="Next point"
          onPress={() => selectAdjacentPoint(1)}
        />
      </View>
      <View style={styles.row}>
        {DIRECTIONS.map(({ name, icon, offset }) => (
          <IconButton
            key={name}
            icon={icon}
            color="primary"
            accessibilityLabel={`Move point ${name}`}
            onPress={() => movePoint(snapPoint(translatePoint(point, offset)))}
          />
        ))}
      </View>
      <View style={styles.row}>
        <Button
          label="Add point"
          variant="text"
          compact
          disabled={polygon.length >= MAX_ZONE_POINTS}
          onPress={() => actions.addPointAfter(pointIndex)}
        />
        <Button
          label="Remove point"
          variant="text"
          compact
          disabled={polygon.length <= MIN_ZONE_POINTS}
          onPress={() => actions.removePoint(pointIndex)}
        />
      </View>
      {[MIN_ZONE_POINTS, MAX_ZONE_POINTS].includes(polygon.length) && (
        <Text variant="caption" color="textMuted" align="center">
          A zone has {MIN_ZONE_POINTS} to {MAX_ZONE_POINTS} points.
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  controls: {
    marginTop: spacing.xs,
    padding: spacing.sm,
    paddingBottom: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
  position: { flex: 1 },
}));
