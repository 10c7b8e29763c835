import { CreditCard, RadioTower, Siren, Users } from 'lucide-react';
import Link from 'next/link';
import { usePathname } from 'next/navigation';
import type { ReactNode } from 'react';
import { mergeClasses } from '../../lib/classNames';
import { useQueue } from '../../lib/hooks/useQueue';

const QUEUE_LINK = { href: '/', label: 'Queue', icon: Siren };
const OPERATOR_LINKS = [
  { href: '/staff/', label: 'Staff', icon: Users },
  { href: '/plans/', label: 'Plans', icon: CreditCard },
  { href: '/receiver/', label: 'Alarm receiver', icon: RadioTower },
];

export function Navigation({
  isCompact,
  onNavigate,
}: {
  isCompact?: boolean;
  onNavigate?: () => void;
}): ReactNode {
  const pathname = usePathname();
  const { staffMember } = useQueue();
  const links =
    staffMember.role === 'operator'
      ? [QUEUE_LINK, ...OPERATOR_LINKS]
      : [QUEUE_LINK];
  const activeHref =
    links.find(({ href }) => href === pathname)?.href ?? QUEUE_LINK.href;
  return (
    <nav aria-label="Main" className="flex-1 space-y-1">
      {links.map(({ href, label, icon: Icon }) => (
        <Link
          key={href}
          href={href}
          title={isCompact ? label : undefined}
          aria-current={href === activeHref ? 'page' : undefined}
          onClick={onNavigate}
          className={mergeClasses(
            'flex min-h-11 items-center gap-3 rounded-xl px-3 text-sm font-semibold',
            href === activeHref
              ? 'bg-button text-white'
              : 'text-muted hover:bg-background hover:text-foreground',
          )}
        >
          <Icon className="size-5 shrink-0" />
          <span className={isCompact ? 'sr-only' : undefined}>{label}</span>
        </Link>
      ))}
    </nav>
  );
}
