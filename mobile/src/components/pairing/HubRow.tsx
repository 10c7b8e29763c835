import { type Hub, MINUTE_MS } from '@lintel/domain';
import type { ReactElement } from 'react';
import { useLocations } from '../../hooks/useLocations';
import { useNow } from '../../hooks/useNow';
import { formatList, joinDetails } from '../../utils/text';
import { formatAge } from '../../utils/time';
import { Row, type RowProps } from '../common';

export function HubRow({
  hub,
  ...props
}: { hub: Hub } & Partial<RowProps>): ReactElement {
  const nowMs = useNow(MINUTE_MS);
  const locationNames = useLocations()
    .filter(({ id }) => hub.devices.some(device => device.locationId === id))
    .map(({ name }) => name);
  const status = hub.online
    ? 'Online'
    : `Offline, last seen ${formatAge(hub.lastSeenAt, nowMs)}`;
  return (
    <Row
      icon="router"
      tint={hub.online ? 'green' : 'gray'}
      title={hub.name}
      subtitle={joinDetails(status, formatList(locationNames))}
      {...props}
    />
  );
}
