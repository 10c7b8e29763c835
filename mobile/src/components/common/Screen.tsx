import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { type Edge, SafeAreaView } from 'react-native-safe-area-context';
import { createThemedStyles, spacing } from '../../theme';
import { Header } from './Header';
import { OfflineBanner } from './OfflineBanner';

interface ScreenProps {
  title: ReactNode;
  /** A control at the end of the header. */
  headerAction?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** `scroll` pads, spaces and scrolls the children. `fill` leaves that to them, as for a FlatList. */
  layout?: 'scroll' | 'fill';
  scrollEnabled?: boolean;
  children?: ReactNode;
}

/** The tab bar covers the bottom inset. */
const TAB_SCREEN_EDGES: Edge[] = ['top', 'left', 'right'];

/** A screen's frame: safe areas, header, offline banner and keyboard avoidance. */
export function Screen({
  title,
  headerAction,
  footer,
  layout = 'scroll',
  scrollEnabled = true,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    // Android draws edge to edge, so it needs `padding` as iOS does.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView
        edges={isTab ? TAB_SCREEN_EDGES : undefined}
        style={styles.fill}
      >
        <Header
          title={title}
          variant={isTab ? 'tab' : 'stack'}
          action={headerAction}
        />
        <OfflineBanner />
        {layout === 'scroll' ? (
          <ScrollView
            scrollEnabled={scrollEnabled}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.xs,
  },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
}));
