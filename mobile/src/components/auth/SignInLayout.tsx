import type { PropsWithChildren, ReactElement } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Text } from '../common';
import { Logo } from './Logo';

const BRAND_HEIGHT_FRACTION = 0.34;

export function SignInLayout({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <View style={[styles.backdrop, { paddingTop: insets.top + spacing.lg }]}>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {!isKeyboardVisible && (
            <View
              style={[
                styles.brand,
                { minHeight: height * BRAND_HEIGHT_FRACTION - insets.top },
              ]}
            >
              <Logo />
              <Text variant="title" color="onFill">
                Lintel
              </Text>
              <Text color="onFill" align="center">
                Every home you care about, in one place
              </Text>
            </View>
          )}
          <View
            style={[
              styles.sheet,
              { paddingBottom: insets.bottom + spacing.lg },
            ]}
          >
            {children}
          </View>
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.card },
  backdrop: { flex: 1, backgroundColor: colors.primaryFill },
  content: { flexGrow: 1 },
  brand: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.lg,
  },
  sheet: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingTop: spacing.xxl,
    paddingHorizontal: spacing.xl,
    borderTopLeftRadius: radii.signInSheet,
    borderTopRightRadius: radii.signInSheet,
    backgroundColor: colors.card,
  },
}));
