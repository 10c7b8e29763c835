import { MAX_ZONE_POINTS, MIN_ZONE_POINTS } from '@lintel/domain';
import type { ReactElement } from 'react';
import { formatCount } from '../../utils/text';
import {
  getSelectedPolygon,
  type ZoneDraftProps,
} from '../../utils/zones/zoneDraft';
import { PromptCard } from '../common';

export function DrawingCard({ draft, actions }: ZoneDraftProps): ReactElement {
  const pointCount = getSelectedPolygon(draft).length;
  return (
    <PromptCard
      icon="touch-app"
      title="Tap each corner of the zone in turn"
      message={`Use ${MIN_ZONE_POINTS} to ${MAX_ZONE_POINTS} points, and cover the ground where people walk. ${formatCount(pointCount, 'point')} placed.`}
      accept={{
        label: 'Done',
        disabled: pointCount < MIN_ZONE_POINTS,
        onPress: actions.finishDrawing,
      }}
      dismiss={
        pointCount > 0
          ? {
              label: 'Undo',
              onPress: () => actions.removePoint(pointCount - 1),
            }
          : {
              label: 'Cancel',
              onPress: () => actions.deleteZone(draft.zoneIndex),
            }
      }
    />
  );
}
