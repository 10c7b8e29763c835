import type { PropsWithChildren, ReactNode } from 'react';

export const CARD_CLASSES =
  'min-w-0 rounded-2xl border bg-card p-4 shadow-xs sm:p-5';

interface CardProps {
  title: string;
  description?: string;
  action?: ReactNode;
}

export function Card({
  title,
  description,
  action,
  children,
}: PropsWithChildren<CardProps>): ReactNode {
  return (
    <section aria-label={title} className={CARD_CLASSES}>
      <div className="flex flex-wrap items-center justify-between gap-3">
        <div className="min-w-0">
          <h2 className="text-base font-semibold">{title}</h2>
          {description && <p className="text-sm text-muted">{description}</p>}
        </div>
        {action}
      </div>
      <div className="mt-4 space-y-4 empty:hidden">{children}</div>
    </section>
  );
}

export function DetailList({
  details,
}: {
  details: Record<string, ReactNode>;
}): ReactNode {
  return (
    <dl className="grid grid-cols-[auto_minmax(0,1fr)] gap-x-4 gap-y-2 text-sm">
      {Object.entries(details).map(([label, value]) => (
        <div key={label} className="contents">
          <dt className="text-muted">{label}</dt>
          <dd className="font-medium">{value}</dd>
        </div>
      ))}
    </dl>
  );
}
