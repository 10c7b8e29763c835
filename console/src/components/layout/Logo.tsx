import type { ReactNode } from 'react';

export function Logo({ isCompact }: { isCompact?: boolean }): ReactNode {
  return (
    <div className="flex items-center gap-3">
      <img src="/console/icon.svg" alt="" className="size-11 shrink-0" />
      <p className={isCompact ? 'sr-only' : 'text-xs text-muted'}>
        <span className="block text-xl/6 font-bold text-foreground">
          Lintel
        </span>{' '}
        Monitoring console
      </p>
    </div>
  );
}
