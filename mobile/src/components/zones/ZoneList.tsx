import type { ReactElement } from 'react';
import type { ZoneDraftProps } from '../../utils/zones/zoneDraft';
import { Text } from '../common';
import { AddZoneButton } from './AddZoneButton';
import { ZoneCard } from './ZoneCard';

export function ZoneList({ draft, actions }: ZoneDraftProps): ReactElement {
  return (
    <>
      <Text variant="secondary" color="textMuted">
        {draft.zones.length > 0
          ? 'You are notified when someone steps inside a zone. Activity outside is still recorded.'
          : 'You are notified of activity anywhere in the picture. Add a zone over the part that matters, and the rest stays quiet.'}
      </Text>
      {draft.zones.map((zone, zoneIndex) => (
        <ZoneCard
          key={zoneIndex}
          zone={zone}
          zoneIndex={zoneIndex}
          draft={draft}
          actions={actions}
        />
      ))}
      <AddZoneButton zoneCount={draft.zones.length} onAdd={actions.addZone} />
    </>
  );
}
