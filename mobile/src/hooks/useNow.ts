import { SECOND_MS } from '@lintel/domain';
import { useEffect, useState } from 'react';
import { useIsForeground } from './useIsForeground';
import { useAppSelector } from './useStore';

/** Offsets below this are network latency, and following them would only cause renders. */
const CLOCK_OFFSET_PRECISION_MS = 2000;

/** The server's time in epoch milliseconds, updated every `intervalMs`. */
export function useNow(intervalMs: number): number {
  const clockOffsetMs = useAppSelector(
    ({ dashboard }) =>
      dashboard.clockOffsetMs -
      (dashboard.clockOffsetMs % CLOCK_OFFSET_PRECISION_MS),
  );
  const isForeground = useIsForeground();
  const [phoneTimeMs, setPhoneTimeMs] = useState(Date.now);

  useEffect(() => {
    if (!isForeground) {
      return;
    }
    // Catches up after the background, without a second render after mounting.
    setPhoneTimeMs(timeMs =>
      Date.now() - timeMs < SECOND_MS ? timeMs : Date.now(),
    );
    const timer = setInterval(() => setPhoneTimeMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isForeground]);

  return phoneTimeMs + clockOffsetMs;
}
