import { MAX_ZONES_PER_DEVICE, type Point } from '@lintel/domain';
import { type ReactElement, useState } from 'react';
import { createRectangle } from '../../utils/zones/zoneGeometry';
import { AddButton, Row, type RowProps, Sheet } from '../common';

const STARTING_SHAPES: (RowProps & { polygon: Point[] })[] = [
  {
    title: 'Draw my own',
    subtitle: 'Tap its corners on the picture',
    icon: 'polyline',
    polygon: [],
  },
  {
    title: 'Left half',
    icon: 'border-left',
    polygon: createRectangle({ x: 0, y: 0 }, { x: 0.5, y: 1 }),
  },
  {
    title: 'Right half',
    icon: 'border-right',
    polygon: createRectangle({ x: 0.5, y: 0 }, { x: 1, y: 1 }),
  },
  {
    title: 'Lower half',
    icon: 'border-bottom',
    polygon: createRectangle({ x: 0, y: 0.5 }, { x: 1, y: 1 }),
  },
];

interface AddZoneButtonProps {
  zoneCount: number;
  onAdd(polygon: Point[]): void;
}

export function AddZoneButton({
  zoneCount,
  onAdd,
}: AddZoneButtonProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <AddButton
        label={`Add zone (${zoneCount} of ${MAX_ZONES_PER_DEVICE} used)`}
        isAtLimit={zoneCount >= MAX_ZONES_PER_DEVICE}
        limitMessage={`A camera can have at most ${MAX_ZONES_PER_DEVICE} zones.`}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Add zone" onClose={() => setIsSheetOpen(false)}>
          {STARTING_SHAPES.map(({ polygon, ...rowProps }) => (
            <Row
              key={rowProps.title}
              {...rowProps}
              trailing={null}
              onPress={() => {
                setIsSheetOpen(false);
                onAdd(polygon);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
