import {
  Check,
  ChevronDown,
  LogOut,
  Monitor,
  Moon,
  Sun,
  UserRound,
} from 'lucide-react';
import { useTheme } from 'next-themes';
import { DropdownMenu } from 'radix-ui';
import type { ReactNode } from 'react';
import { callApi } from '../../lib/apiClient';
import { useAction } from '../../lib/hooks/useAction';
import { useQueue } from '../../lib/hooks/useQueue';
import { setSessionToken } from '../../lib/sessionToken';
import { TitleCell } from '../ui/DataTable';
import { IconSquare } from '../ui/Pill';

const THEMES = [
  { value: 'light', label: 'Light', icon: Sun },
  { value: 'dark', label: 'Dark', icon: Moon },
  { value: 'system', label: 'Match the system', icon: Monitor },
];

const ITEM_CLASSES =
  'flex min-h-11 cursor-pointer items-center gap-3 rounded-lg px-3 text-sm outline-none data-highlighted:bg-border';

export function AccountMenu(): ReactNode {
  const { staffMember } = useQueue();
  const { theme, setTheme } = useTheme();
  // The token is discarded even when the server is unreachable, since computers are shared between shifts.
  const signOut = useAction(() =>
    callApi('signOutStaff', {}).finally(() => setSessionToken(null)),
  );

  return (
    <DropdownMenu.Root modal={false}>
      <DropdownMenu.Trigger
        aria-label={`Account: ${staffMember.displayName}`}
        className="flex min-h-11 min-w-11 items-center justify-center gap-2 rounded-xl"
      >
        <IconSquare icon={UserRound} tint="blue" />
        <span className="max-w-40 truncate text-sm font-semibold max-md:hidden">
          {staffMember.displayName}
        </span>
        <ChevronDown className="size-4 text-muted max-md:hidden" />
      </DropdownMenu.Trigger>
      <DropdownMenu.Content
        align="end"
        sideOffset={8}
        className="w-64 rounded-xl border bg-card p-1.5 shadow-lg"
      >
        <DropdownMenu.Label className="px-3 py-2">
          <TitleCell
            title={staffMember.displayName}
            subtitle={staffMember.email}
          />
        </DropdownMenu.Label>
        <DropdownMenu.RadioGroup
          aria-label="Theme"
          value={theme}
          onValueChange={setTheme}
          className="my-1 border-y py-1"
        >
          {THEMES.map(({ value, label, icon: Icon }) => (
            <DropdownMenu.RadioItem
              key={value}
              value={value}
              className={ITEM_CLASSES}
            >
              <Icon className="size-4.5" />
              {label}
              <DropdownMenu.ItemIndicator className="ml-auto">
                <Check className="size-4.5 text-primary" />
              </DropdownMenu.ItemIndicator>
            </DropdownMenu.RadioItem>
          ))}
        </DropdownMenu.RadioGroup>
        <DropdownMenu.Item
          className={ITEM_CLASSES}
          onSelect={() => signOut.mutate()}
        >
          <LogOut className="size-4.5" />
          Sign out
        </DropdownMenu.Item>
      </DropdownMenu.Content>
    </DropdownMenu.Root>
  );
}
