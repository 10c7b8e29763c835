import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { SheetHost } from '../components/common/SheetHost';
import { UpsellDialog } from '../components/common/UpsellDialog';
import { useCredentials } from '../hooks/useSession';
import { useAppSelector } from '../hooks/useStore';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { useTheme } from '../theme';
import { emergencyScreens } from './emergencyScreens';
import { homeScreens } from './homeScreens';
import { liveScreens } from './liveScreens';
import { pairingScreens } from './pairingScreens';
import { routinesScreens } from './routinesScreens';
import { SessionEffects } from './SessionEffects';
import { settingsScreens } from './settingsScreens';
import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';

export function RootNavigator(): ReactElement | null {
  const { colors, isDark } = useTheme();
  const isSessionRestored = useAppSelector(state => state.session.isRestored);
  const isSignedIn = useCredentials() !== null;
  const [isReady, setIsReady] = useState(false);
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...colors, notification: colors.dangerFill },
    }),
    [colors, isDark],
  );

  if (!isSessionRestored) {
    return null;
  }
  return (
    <NavigationContainer
      theme={navigationTheme}
      onReady={() => setIsReady(true)}
    >
      <SheetHost>
        <Stack.Navigator
          screenOptions={{
            headerShown: false,
            orientation: 'portrait_up',
            // From iOS 26 the back swipe starts anywhere by default, which cancels holds and drags.
            fullScreenGestureEnabled: false,
          }}
        >
          {isSignedIn ? (
            <>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              {homeScreens}
              {emergencyScreens}
              {liveScreens}
              {pairingScreens}
              {routinesScreens}
              {settingsScreens}
            </>
          ) : (
            <Stack.Screen name="SignIn" component={SignInScreen} />
          )}
        </Stack.Navigator>
      </SheetHost>
      <UpsellDialog />
      {isSignedIn && isReady && <SessionEffects />}
    </NavigationContainer>
  );
}
