'use client';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { CircleAlert, CircleCheck } from 'lucide-react';
import { ThemeProvider } from 'next-themes';
import {
  type CSSProperties,
  type PropsWithChildren,
  type ReactNode,
  useState,
} from 'react';
import { Toaster } from 'sonner';
import { useSessionToken } from '../../lib/sessionToken';
import { SignInPage } from '../auth/SignInPage';
import { Workspace } from './Workspace';

const BELOW_HEADER = { top: 76 };
const TOAST_STYLE = {
  fontFamily: 'inherit',
  '--normal-bg': 'var(--color-card)',
  '--normal-text': 'var(--color-foreground)',
  '--normal-border': 'var(--color-border)',
} as CSSProperties;
const TOAST_ICONS = {
  success: <CircleCheck className="size-4 text-success" />,
  error: <CircleAlert className="size-4 text-danger" />,
};

function createQueryClient(): QueryClient {
  // With the default network mode, a change made offline would be sent silently on reconnect.
  const options = { networkMode: 'always', retry: false } as const;
  return new QueryClient({
    defaultOptions: { queries: options, mutations: options },
  });
}

function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}

export function ConsoleRoot({ children }: PropsWithChildren): ReactNode {
  const token = useSessionToken();
  return (
    <ThemeProvider storageKey="lintel.consoleTheme.v1">
      {/* The key discards everything that the previous session loaded. */}
      <QueryProvider key={token}>
        {token === null && <SignInPage />}
        {token && <Workspace>{children}</Workspace>}
      </QueryProvider>
      <Toaster
        position="top-right"
        offset={BELOW_HEADER}
        mobileOffset={BELOW_HEADER}
        style={TOAST_STYLE}
        icons={TOAST_ICONS}
      />
    </ThemeProvider>
  );
}
