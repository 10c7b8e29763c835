import { Menu, PanelLeftClose, PanelLeftOpen, X } from 'lucide-react';
import { Dialog } from 'radix-ui';
import { type ReactNode, useState } from 'react';
import { mergeClasses } from '../../lib/classNames';
import { Button } from '../ui/Button';
import { Logo } from './Logo';
import { Navigation } from './Navigation';

const PANEL_CLASSES =
  'flex h-dvh w-60 shrink-0 flex-col gap-8 overflow-y-auto border-r bg-card p-4';

export function Sidebar(): ReactNode {
  const [isCompact, setIsCompact] = useState(false);
  return (
    <aside
      className={mergeClasses(
        PANEL_CLASSES,
        'sticky top-0 max-lg:hidden',
        isCompact && 'w-auto',
      )}
    >
      <Logo isCompact={isCompact} />
      <Navigation isCompact={isCompact} />
      <Button
        icon={isCompact ? PanelLeftOpen : PanelLeftClose}
        aria-label={isCompact ? 'Expand the sidebar' : 'Collapse the sidebar'}
        className="self-start px-0 text-muted"
        onClick={() => setIsCompact(!isCompact)}
      />
    </aside>
  );
}

/** Replaces the sidebar on narrow screens. */
export function NavigationDrawer(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Dialog.Root open={isOpen} onOpenChange={setIsOpen}>
      <Dialog.Trigger asChild>
        <Button
          icon={Menu}
          aria-label="Open the menu"
          className="px-0 lg:hidden"
        />
      </Dialog.Trigger>
      <Dialog.Portal>
        <Dialog.Overlay className="fixed inset-0 z-20 bg-scrim" />
        <Dialog.Content
          aria-describedby={undefined}
          className={mergeClasses(PANEL_CLASSES, 'fixed top-0 left-0 z-20')}
        >
          <Dialog.Title className="sr-only">Menu</Dialog.Title>
          <Logo />
          <Navigation onNavigate={() => setIsOpen(false)} />
          <Button icon={X} onClick={() => setIsOpen(false)}>
            Close
          </Button>
        </Dialog.Content>
      </Dialog.Portal>
    </Dialog.Root>
  );
}
