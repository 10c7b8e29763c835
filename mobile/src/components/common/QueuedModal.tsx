import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Keyboard, Modal, StyleSheet } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';

const FADE_IN_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: 150,
};

/** One callback per mounted modal, oldest first. Only the oldest has been called. */
const presentCallbacks = new Set<() => void>();

function presentOldestModal(): void {
  const [presentModal] = presentCallbacks;
  presentModal?.();
}

function useIsFirstInQueue(): boolean {
  const [isFirst, setIsFirst] = useState(false);
  useEffect(() => {
    const presentModal = (): void => setIsFirst(true);
    presentCallbacks.add(presentModal);
    presentOldestModal();
    return () => {
      presentCallbacks.delete(presentModal);
      presentOldestModal();
    };
  }, []);
  return isFirst;
}

interface QueuedModalProps {
  accessibilityLabel?: string;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onClose(): void;
  children: ReactNode;
}

/**
 * A transparent `Modal` that waits until the earlier ones have closed. iOS drops
 * a presentation while another modal is open, and React Native does not repeat it.
 */
export function QueuedModal({
  accessibilityLabel,
  onClose,
  children,
}: QueuedModalProps): ReactElement | null {
  // A KeyboardAvoidingView ignores a keyboard that opened before it mounted.
  useEffect(() => Keyboard.dismiss(), []);
  const isFirstInQueue = useIsFirstInQueue();

  if (!isFirstInQueue) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // A native dismissal animation would still be running when the next modal is presented.
      animationType="none"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={accessibilityLabel}
      onRequestClose={onClose}
    >
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[styles.content, FADE_IN_ANIMATION]}
      >
        {children}
      </Animated.View>
    </Modal>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
