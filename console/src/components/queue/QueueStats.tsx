import { BellRing, Eye, Headset, Truck } from 'lucide-react';
import type { ReactNode } from 'react';
import { mergeClasses } from '../../lib/classNames';
import { useQueue } from '../../lib/hooks/useQueue';
import { countWaitingCases } from '../../lib/waitingCases';

export function QueueStats(): ReactNode {
  const { cases, onDutyCount } = useQueue();
  const realCases = cases.filter(item => !item.practice);
  const waitingCount = countWaitingCases(cases);
  const stats = [
    {
      label: 'Waiting',
      count: waitingCount,
      icon: BellRing,
      fill: waitingCount > 0 ? 'bg-red' : 'bg-grey',
    },
    {
      label: 'In review',
      count: realCases.filter(item => item.status === 'agentReviewing').length,
      icon: Eye,
      fill: 'bg-button',
    },
    {
      label: 'Dispatched',
      count: realCases.filter(item => item.status === 'dispatched').length,
      icon: Truck,
      fill: 'bg-green',
    },
    {
      label: 'Staff on duty',
      count: onDutyCount,
      icon: Headset,
      fill: onDutyCount > 0 ? 'bg-grey' : 'bg-orange',
    },
  ];
  return (
    <ul
      aria-label="Summary"
      className="grid grid-cols-2 gap-3 md:grid-cols-4 lg:gap-6"
    >
      {stats.map(({ label, count, icon: Icon, fill }) => (
        <li
          key={label}
          className={mergeClasses(
            'rounded-2xl bg-linear-to-br from-transparent to-video/20 p-4 text-white shadow-sm',
            fill,
          )}
        >
          <div className="flex items-center justify-between">
            <span className="text-[2rem]/10 font-bold tabular-nums">
              {count}
            </span>
            <Icon className="size-10 rounded-xl bg-white/20 p-2.5" />
          </div>
          <p className="mt-2 text-sm font-semibold">{label}</p>
        </li>
      ))}
    </ul>
  );
}
