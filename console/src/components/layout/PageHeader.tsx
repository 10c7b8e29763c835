import type { PropsWithChildren, ReactNode } from 'react';

export function PageHeader({
  title,
  description,
  children,
}: PropsWithChildren<{ title: string; description: ReactNode }>): ReactNode {
  return (
    <div className="flex flex-wrap items-center justify-between gap-4">
      <div className="min-w-0 space-y-1">
        <h1 className="text-2xl font-semibold">{title}</h1>
        <div className="text-sm text-muted">{description}</div>
      </div>
      {children}
    </div>
  );
}
