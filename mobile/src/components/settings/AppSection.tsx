import { type ReactElement, useState } from 'react';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { usePreference } from '../../hooks/usePreference';
import { useCredentials, useSignOut } from '../../hooks/useSession';
import type { ThemePreference } from '../../store/slices/preferencesSlice';
import { Card, type Option, OptionSheet, Row, Section } from '../common';

const THEME_OPTIONS: Record<ThemePreference, Option<ThemePreference>> = {
  system: { value: 'system', title: 'Same as phone', icon: 'contrast' },
  light: { value: 'light', title: 'Light', icon: 'light-mode' },
  dark: { value: 'dark', title: 'Dark', icon: 'dark-mode' },
};

export function AppSection(): ReactElement {
  const credentials = useCredentials();
  const [theme, setTheme] = usePreference('theme');
  const [isThemeSheetOpen, setIsThemeSheetOpen] = useState(false);
  const serverChange = useConfirmedAction(
    {
      title: 'Use another server?',
      message:
        'Your account belongs to this server. Sign out, then change the server on the Sign in screen.',
      confirmLabel: 'Sign out',
      failureTitle: 'Could not sign out',
    },
    useSignOut(),
  );

  return (
    <Section title="App">
      <Card variant="rows">
        <Row
          icon={THEME_OPTIONS[theme].icon}
          title="Theme"
          subtitle={THEME_OPTIONS[theme].title}
          onPress={() => setIsThemeSheetOpen(true)}
        />
        <Row
          icon="dns"
          title="Server"
          subtitle={credentials?.serverUrl}
          disabled={serverChange.isPending}
          onPress={serverChange.run}
        />
      </Card>
      {isThemeSheetOpen && (
        <OptionSheet
          title="Theme"
          options={Object.values(THEME_OPTIONS)}
          selectedValue={theme}
          onSelect={setTheme}
          onClose={() => setIsThemeSheetOpen(false)}
        />
      )}
    </Section>
  );
}
