import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useContext, useState } from 'react';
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
  /** False when the content itself says that the app is offline. */
  showsOfflineBanner?: boolean;
  children?: ReactNode;
}

/** The tab bar covers the bottom inset. */
const TAB_SCREEN_EDGES: Edge[] = ['top', 'left', 'right'];

const CONTENT_PADDING = spacing.lg;

/** A screen's frame: safe areas, header, offline banner and keyboard avoidance. */
export function Screen({
  title,
  headerAction,
  footer,
  layout = 'scroll',
  scrollEnabled = true,
  showsOfflineBanner = true,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight - CONTENT_PADDING > viewportHeight;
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
        {showsOfflineBanner && <OfflineBanner />}
        {layout === 'scroll' ? (
          <ScrollView
            scrollEnabled={scrollEnabled}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            onLayout={event =>
              setViewportHeight(event.nativeEvent.layout.height)
            }
            onContentSizeChange={(_width, height) => setContentHeight(height)}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? (
          <View style={[styles.footer, isOverflowing && styles.footerDivider]}>
            {footer}
          </View>
        ) : null}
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
    padding: CONTENT_PADDING,
    paddingTop: spacing.xs,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.background,
  },
  footerDivider: { borderTopColor: colors.border },
}));
