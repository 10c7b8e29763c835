import type { LucideIcon } from 'lucide-react';
import type { PropsWithChildren, ReactNode } from 'react';
import { mergeClasses } from '../../lib/classNames';

export const TINT_CLASSES = {
  blue: 'bg-blue-tint text-blue',
  green: 'bg-green-tint text-green',
  orange: 'bg-orange-tint text-orange',
  red: 'bg-red-tint text-red',
  grey: 'bg-grey-tint text-grey',
};
export type Tint = keyof typeof TINT_CLASSES;

export function Pill({
  tint,
  children,
}: PropsWithChildren<{ tint: Tint }>): ReactNode {
  return (
    <span
      className={mergeClasses(
        'inline-block rounded-xl px-2.5 py-1 text-xs font-semibold whitespace-nowrap',
        TINT_CLASSES[tint],
      )}
    >
      {children}
    </span>
  );
}

export function IconSquare({
  icon: Icon,
  tint,
}: {
  icon: LucideIcon;
  tint: Tint;
}): ReactNode {
  return (
    <span
      className={mergeClasses(
        'grid size-10 shrink-0 place-items-center rounded-xl',
        TINT_CLASSES[tint],
      )}
    >
      <Icon className="size-5" />
    </span>
  );
}
