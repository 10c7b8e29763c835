import type { Device, Point } from '@lintel/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useSnapshotImage } from '../../hooks/useSnapshotImage';
import { useFrameSize } from '../../hooks/zones/useFrameSize';
import { createThemedStyles, spacing } from '../../theme';
import {
  getSelectedPolygon,
  type ZoneDraftProps,
} from '../../utils/zones/zoneDraft';
import {
  findTouchedHandle,
  listMidpointHandles,
  listVertexHandles,
} from '../../utils/zones/zoneGeometry';
import { Picture } from '../common';
import { HandleMarker } from './HandleMarker';
import { ZoneShapes } from './ZoneShapes';

/** Keeps handles on the frame's edge whole, and clear of the area of Android's back gesture. */
export const FRAME_MARGIN_PT = spacing.xl;
const MAX_SCREEN_HEIGHT_FRACTION = 0.4;
/** A touch that moves less than this selects without dragging. */
const DRAG_THRESHOLD_PT = 4;

export function ZoneCanvas({
  device,
  draft,
  actions,
}: ZoneDraftProps & { device: Device }): ReactElement {
  const styles = useStyles();
  const screenSize = useSafeAreaFrame();
  const { uri } = useSnapshotImage(device.id);
  const frame = useFrameSize(uri, {
    width: screenSize.width - 2 * FRAME_MARGIN_PT,
    height: screenSize.height * MAX_SCREEN_HEIGHT_FRACTION,
  });
  const polygon = getSelectedPolygon(draft);
  const handles = [
    ...(draft.isDrawing ? [] : listMidpointHandles(polygon, frame)),
    ...listVertexHandles(polygon),
  ];

  function normalizeTouch({ x, y }: Point): Point {
    return {
      x: (x - FRAME_MARGIN_PT) / frame.width,
      y: (y - FRAME_MARGIN_PT) / frame.height,
    };
  }

  // One gesture for the whole canvas, so that the nearest of overlapping handles receives the touch.
  const gesture = Gesture.Pan()
    .withTestId('zone-canvas')
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(DRAG_THRESHOLD_PT)
    .onBegin(event => {
      const touch = normalizeTouch(event);
      actions.beginTouch({
        touch,
        handle: findTouchedHandle(handles, touch, frame),
      });
    })
    .onUpdate(event => actions.moveTouch(normalizeTouch(event)));

  return (
    <View style={styles.backdrop}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.touchArea}>
          <View
            accessible
            role="img"
            aria-label={`Zones on the picture from ${device.name}`}
            accessibilityHint="Choose a zone in the list below to move its points with buttons"
            style={frame}
          >
            <Picture
              uri={uri}
              resizeMode="stretch"
              style={{ aspectRatio: frame.width / frame.height }}
            />
            <ZoneShapes draft={draft} frame={frame} />
            {handles.map(handle => (
              <HandleMarker
                key={`${handle.kind}-${handle.index}`}
                handle={handle}
                isSelected={
                  handle.kind === 'vertex' && handle.index === draft.pointIndex
                }
              />
            ))}
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: { alignItems: 'center', backgroundColor: colors.videoBackground },
  // Markers are replaced during a drag, so none of them may be the touch's target.
  touchArea: { padding: FRAME_MARGIN_PT, pointerEvents: 'box-only' },
}));
