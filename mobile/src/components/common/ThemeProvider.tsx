import type { PropsWithChildren, ReactElement } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { usePreference } from '../../hooks/usePreference';
import { darkTheme, lightTheme, ThemeContext } from '../../theme';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const [preference] = usePreference('theme');
  const systemScheme = useColorScheme();
  const isDark =
    (preference === 'system' ? systemScheme : preference) === 'dark';
  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
