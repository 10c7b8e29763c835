import {
  CASE_STATUS_NAMES,
  type CaseStatus,
  type CaseType,
  type DeliveryState,
  type QueuedCase,
} from '@lintel/domain';
import {
  BriefcaseMedical,
  Flame,
  type LucideIcon,
  ShieldAlert,
  Siren,
} from 'lucide-react';
import type { ReactNode } from 'react';
import { useServerTime } from '../../lib/hooks/useQueue';
import { formatElapsedTime } from '../../lib/time';
import { IconSquare, Pill, type Tint } from '../ui/Pill';

const TYPE_ICONS: Record<CaseType, LucideIcon> = {
  police: ShieldAlert,
  fire: Flame,
  medical: BriefcaseMedical,
  alarm: Siren,
};

const STATUS_TINTS: Record<CaseStatus, Tint> = {
  requested: 'red',
  agentReviewing: 'blue',
  dispatched: 'green',
  cancelled: 'grey',
  closed: 'grey',
};

const DELIVERY_APPEARANCES: Record<
  DeliveryState,
  { label: string; tint: Tint }
> = {
  sending: { label: 'Sending', tint: 'orange' },
  received: { label: 'Received', tint: 'green' },
  failed: { label: 'Not delivered', tint: 'red' },
};

export function CaseIcon({
  type,
  practice,
}: Pick<QueuedCase, 'type' | 'practice'>): ReactNode {
  return (
    <IconSquare icon={TYPE_ICONS[type]} tint={practice ? 'grey' : 'red'} />
  );
}

export function StatusPill({ status }: { status: CaseStatus }): ReactNode {
  return <Pill tint={STATUS_TINTS[status]}>{CASE_STATUS_NAMES[status]}</Pill>;
}

export function DeliveryPill({ state }: { state: DeliveryState }): ReactNode {
  const { label, tint } = DELIVERY_APPEARANCES[state];
  return <Pill tint={tint}>{label}</Pill>;
}

export function ElapsedTime({ since }: { since: string }): ReactNode {
  return (
    <span className="whitespace-nowrap tabular-nums">
      {formatElapsedTime(useServerTime() - Date.parse(since))}
    </span>
  );
}
