import type { Metadata } from 'next';
import type { PropsWithChildren, ReactNode } from 'react';
import { ConsoleRoot } from '../components/layout/ConsoleRoot';
import './globals.css';

export const metadata: Metadata = {
  title: { default: 'Lintel Console', template: '%s · Lintel Console' },
  robots: { index: false },
};

export default function RootLayout({ children }: PropsWithChildren): ReactNode {
  return (
    // The theme provider sets attributes on this element before hydration.
    <html lang="en" suppressHydrationWarning>
      <body>
        <ConsoleRoot>{children}</ConsoleRoot>
      </body>
    </html>
  );
}
