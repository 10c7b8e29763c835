import { MINUTE_MS } from '@lintel/domain';
import type { ReactElement } from 'react';
import { useNow } from '../../hooks/useNow';
import { formatDay } from '../../utils/time';
import { Text } from './Text';

/** Titles one day of a list in time order. */
export function DayHeading({
  dayStartMs,
}: {
  dayStartMs: number;
}): ReactElement {
  const nowMs = useNow(MINUTE_MS);
  return (
    <Text role="heading" variant="secondaryStrong" color="textMuted">
      {formatDay(dayStartMs, nowMs)}
    </Text>
  );
}
