import { BellRing, VolumeX } from 'lucide-react';
import Link from 'next/link';
import { Switch } from 'radix-ui';
import type { ReactNode } from 'react';
import { callApi } from '../../lib/apiClient';
import { mergeClasses } from '../../lib/classNames';
import { useAction } from '../../lib/hooks/useAction';
import { useCaseChime } from '../../lib/hooks/useCaseChime';
import { useQueue } from '../../lib/hooks/useQueue';
import { countWaitingCases } from '../../lib/waitingCases';
import { Button, getButtonClasses } from '../ui/Button';
import { AccountMenu } from './AccountMenu';
import { NavigationDrawer } from './Sidebar';

export function Header(): ReactNode {
  const { cases, staffMember } = useQueue();
  const { isSoundBlocked } = useCaseChime();
  const setDuty = useAction((onDuty: boolean) =>
    callApi('setOnDuty', { body: { onDuty } }),
  );
  const waitingCount = countWaitingCases(cases);

  return (
    <header className="sticky top-0 z-10 flex flex-wrap items-center gap-2 border-b bg-card px-4 py-2.5 sm:gap-4 lg:px-8">
      <NavigationDrawer />
      {waitingCount > 0 && (
        <Link
          href="/"
          className={mergeClasses(
            getButtonClasses({ variant: 'emergency' }),
            'gap-1 px-2.5 sm:px-4',
          )}
        >
          <BellRing className="size-4.5 sm:mr-1" />
          {waitingCount} <span className="max-sm:sr-only">waiting</span>
        </Link>
      )}
      {isSoundBlocked && (
        // Any click unblocks sound, so the button needs no handler.
        <Button
          variant="danger"
          icon={VolumeX}
          className="max-sm:order-last max-sm:w-full"
        >
          Turn sound on
        </Button>
      )}
      <label className="ml-auto flex min-h-11 cursor-pointer items-center gap-2 text-sm font-semibold">
        On duty
        <Switch.Root
          checked={staffMember.onDuty}
          onCheckedChange={setDuty.mutate}
          className="h-6 w-10 rounded-full bg-muted p-0.5 transition data-[state=checked]:bg-green"
        >
          <Switch.Thumb className="block size-5 rounded-full bg-white transition data-[state=checked]:translate-x-4" />
        </Switch.Root>
      </label>
      <AccountMenu />
    </header>
  );
}
