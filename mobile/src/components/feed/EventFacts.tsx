import type { EventDetail } from '@lintel/domain';
import type { ReactElement } from 'react';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import {
  explainNotification,
  type NotificationExplanation,
} from '../../utils/feed/eventText';
import { formatDate, formatDuration } from '../../utils/time';
import { Card, DetailRow, type IconAppearance, Row, Text } from '../common';
import { LabelPills } from './LabelPills';

const OUTCOME_APPEARANCES: Record<
  NotificationExplanation['outcome'],
  IconAppearance
> = {
  delivered: { icon: 'notifications-active', tint: 'green' },
  undelivered: { icon: 'notification-important', tint: 'orange' },
  suppressed: { icon: 'notifications-off', tint: 'gray' },
};

export function EventFacts({ event }: { event: EventDetail }): ReactElement {
  const { formatDayAndTime } = useTimeFormat();
  const { outcome, title, message } = explainNotification(event.notification);
  return (
    <>
      <Card>
        <DetailRow
          label="Detected"
          value={<LabelPills labels={event.labels} />}
        />
        <DetailRow label="When" value={formatDayAndTime(event.startedAt)} />
        <DetailRow label="Where" value={event.locationName} />
        <DetailRow label="Camera" value={event.deviceName} />
        <DetailRow label="Zone" value={event.zoneName ?? 'None'} />
        <DetailRow
          label="Duration"
          value={
            event.durationSec > 0
              ? formatDuration(event.durationSec)
              : 'Not known yet'
          }
        />
      </Card>
      <Card variant="rows">
        <Row
          {...OUTCOME_APPEARANCES[outcome]}
          title={title}
          subtitle={message}
        />
      </Card>
      <Text variant="caption" color="textMuted" align="center">
        Kept until {formatDate(event.expiresAt)}
      </Text>
    </>
  );
}
