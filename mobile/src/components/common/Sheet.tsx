import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackButton } from '../../hooks/useBackButton';
import { createThemedStyles, radii, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { useHiddenBackground } from './SheetHost';
import { Text } from './Text';

const EXIT_ANIMATION = FadeOut.duration(150);

interface SheetProps {
  title: string;
  onClose(): void;
  /** Laid out edge to edge, as `Row`s expect. Text inputs belong in a `Dialog` or a screen. */
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel="Dismiss"
      style={[props.style, styles.backdrop]}
    />
  );
}

// The library's own background and handle announce themselves as sliders.
function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

/** A bottom sheet that is open while it is mounted: `{isOpen && <Sheet … />}`. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();

  useEffect(() => Keyboard.dismiss(), []);

  // The sheet is drawn above the navigator, so it would cover the next screen.
  useEffect(
    () => navigation.addListener('blur', onClose),
    [navigation, onClose],
  );

  useBackButton(onClose);
  useHiddenBackground();
  useAnnouncement(title);

  // Not BottomSheetModal: it outlives its owner, and can stay open if it is resized while closing.
  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-modal
        // Only Pressable maps `aria-modal` to this native prop.
        accessibilityViewIsModal
        aria-label={title}
        onAccessibilityEscape={onClose}
        exiting={EXIT_ANIMATION}
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          enablePanDownToClose
          topInset={insets.top + spacing.xl}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
          onClose={onClose}
        >
          <BottomSheetScrollView
            contentContainerStyle={{
              paddingBottom: insets.bottom + spacing.lg,
            }}
          >
            <View style={styles.header}>
              <Text role="heading" variant="section" style={styles.title}>
                {title}
              </Text>
              <IconButton
                icon="close"
                color="textMuted"
                accessibilityLabel="Close"
                onPress={onClose}
              />
            </View>
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </Animated.View>
    </Portal>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.neutralAccent,
    opacity: 0.5,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: spacing.lg,
    paddingRight: 6,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
}));
