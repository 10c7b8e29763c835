import type { LucideIcon } from 'lucide-react';
import type { PropsWithChildren, ReactNode } from 'react';
import { mergeClasses } from '../../lib/classNames';
import { type Tint, TINT_CLASSES } from './Pill';

interface BannerProps {
  tint: Tint;
  icon: LucideIcon;
  title: string;
  action?: ReactNode;
}

export function Banner({
  tint,
  icon: Icon,
  title,
  action,
  children,
}: PropsWithChildren<BannerProps>): ReactNode {
  return (
    <div
      role={tint === 'red' ? 'alert' : 'status'}
      className={mergeClasses(
        'flex flex-wrap items-center gap-3 rounded-2xl px-4 py-3',
        TINT_CLASSES[tint],
      )}
    >
      <Icon className="size-5 shrink-0" />
      <div className="min-w-0 flex-1 basis-40">
        <p className="font-semibold">{title}</p>
        <p className="text-sm">{children}</p>
      </div>
      {action}
    </div>
  );
}
