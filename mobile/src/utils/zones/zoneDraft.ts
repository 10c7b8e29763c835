import {
  isPointInPolygon,
  MAX_ZONE_POINTS,
  type Point,
  type ZoneInput,
  zoneInputSchema,
} from '@lintel/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  type Handle,
  listEdgeMidpoints,
  snapPoint,
  translatePoint,
  translatePolygon,
} from './zoneGeometry';

/** The unsaved state of the zone editor. */
export interface ZoneDraft {
  zones: ZoneInput[];
  zoneIndex: number;
  /** The selected vertex. While it is null, a drag moves the whole zone. */
  pointIndex: number | null;
  /** While true, a touch on the picture appends a vertex to the selected zone. */
  isDrawing: boolean;
  /** The touch position and the polygon when the latest touch began; null if it hit nothing. */
  dragStart: { touch: Point; polygon: Point[] } | null;
}

export function createZoneDraft(zones: ZoneInput[]): ZoneDraft {
  return {
    zones,
    zoneIndex: 0,
    pointIndex: null,
    isDrawing: false,
    dragStart: null,
  };
}

export function getSelectedPolygon({ zones, zoneIndex }: ZoneDraft): Point[] {
  return zones[zoneIndex]?.polygon ?? [];
}

/** Returns the user-facing reason why `zone` cannot be saved. */
export function findZoneError(zone: ZoneInput): string | undefined {
  return zoneInputSchema.safeParse(zone).error?.issues[0]?.message;
}

function createZoneName(zones: ZoneInput[]): string {
  const names = zones.map(({ name }) => name);
  let number = 1;
  while (names.includes(`Zone ${number}`)) {
    number++;
  }
  return `Zone ${number}`;
}

function insertPoint(draft: ZoneDraft, index: number, point: Point): void {
  getSelectedPolygon(draft).splice(index, 0, point);
  draft.pointIndex = index;
}

/** Selects or creates what a touch refers to. Returns false when there is nothing to drag. */
function selectTouchTarget(
  draft: ZoneDraft,
  touch: Point,
  handle?: Handle,
): boolean {
  const polygon = getSelectedPolygon(draft);
  draft.pointIndex = handle?.index ?? null;
  if (handle?.kind === 'midpoint') {
    insertPoint(draft, handle.index, handle.position);
  }
  if (handle) {
    return true;
  }
  if (draft.isDrawing) {
    insertPoint(draft, polygon.length, snapPoint(touch));
    draft.isDrawing = polygon.length < MAX_ZONE_POINTS;
    return true;
  }
  if (isPointInPolygon(touch, polygon)) {
    return true;
  }
  const touchedIndex = draft.zones.findIndex(zone =>
    isPointInPolygon(touch, zone.polygon),
  );
  if (touchedIndex === -1) {
    return false;
  }
  draft.zoneIndex = touchedIndex;
  return true;
}

/** Used with `useReducer`: the draft never enters the store. */
export const zoneDraftSlice = createSlice({
  name: 'zoneDraft',
  initialState: createZoneDraft([]),
  reducers: {
    /** An empty polygon starts drawing. */
    addZone(draft, { payload: polygon }: PayloadAction<Point[]>) {
      draft.zones.push({ name: createZoneName(draft.zones), polygon });
      draft.zoneIndex = draft.zones.length - 1;
      draft.pointIndex = null;
      draft.isDrawing = polygon.length === 0;
    },
    finishDrawing(draft) {
      draft.isDrawing = false;
      draft.pointIndex = null;
    },
    renameZone(
      draft,
      { payload }: PayloadAction<{ zoneIndex: number; name: string }>,
    ) {
      const zone = draft.zones[payload.zoneIndex];
      if (zone) {
        zone.name = payload.name;
      }
    },
    deleteZone: ({ zones }, { payload: zoneIndex }: PayloadAction<number>) =>
      createZoneDraft(zones.filter((_zone, index) => index !== zoneIndex)),
    setSelection(
      draft,
      { payload }: PayloadAction<Pick<ZoneDraft, 'zoneIndex' | 'pointIndex'>>,
    ) {
      Object.assign(draft, payload);
    },

    /** Splits the edge that starts at the vertex `pointIndex`. */
    addPointAfter(draft, { payload: pointIndex }: PayloadAction<number>) {
      const edge = listEdgeMidpoints(getSelectedPolygon(draft))[pointIndex];
      if (edge) {
        insertPoint(draft, pointIndex + 1, edge.midpoint);
      }
    },
    removePoint(draft, { payload: pointIndex }: PayloadAction<number>) {
      getSelectedPolygon(draft).splice(pointIndex, 1);
      draft.pointIndex = Math.max(pointIndex - 1, 0);
    },
    movePoint(
      draft,
      { payload }: PayloadAction<{ pointIndex: number; position: Point }>,
    ) {
      getSelectedPolygon(draft)[payload.pointIndex] = payload.position;
    },

    beginTouch(
      draft,
      { payload }: PayloadAction<{ touch: Point; handle?: Handle }>,
    ) {
      const { touch, handle } = payload;
      draft.dragStart = selectTouchTarget(draft, touch, handle)
        ? { touch, polygon: [...getSelectedPolygon(draft)] }
        : null;
    },
    moveTouch(draft, { payload: touch }: PayloadAction<Point>) {
      const { dragStart, pointIndex } = draft;
      const zone = draft.zones[draft.zoneIndex];
      if (!dragStart || !zone) {
        return;
      }
      const offset = {
        x: touch.x - dragStart.touch.x,
        y: touch.y - dragStart.touch.y,
      };
      zone.polygon =
        pointIndex === null
          ? translatePolygon(dragStart.polygon, offset)
          : dragStart.polygon.map((point, index) =>
              index === pointIndex
                ? snapPoint(translatePoint(point, offset))
                : point,
            );
    },
  },
});

export interface ZoneDraftProps {
  draft: ZoneDraft;
  /** Bound to the editor's `dispatch`. */
  actions: typeof zoneDraftSlice.actions;
}
