import type { ReactElement } from 'react';
import { useLocationName } from '../../hooks/useLocations';
import { Sheet } from '../common';
import { ModeChoices } from './ModeChoices';

interface ModePickerProps {
  /** Undefined for all locations. */
  locationId?: string;
  onClose(): void;
}

/** The state is in `ModeChoices`, so that a response does not render the sheet again. */
export function ModePicker({
  locationId,
  onClose,
}: ModePickerProps): ReactElement {
  const name = useLocationName(locationId) ?? 'all locations';
  return (
    <Sheet title={`Set mode for ${name}`} onClose={onClose}>
      <ModeChoices
        key={locationId}
        locationId={locationId}
        onFinish={onClose}
      />
    </Sheet>
  );
}
