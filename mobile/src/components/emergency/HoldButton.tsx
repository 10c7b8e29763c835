import { SECOND_MS } from '@lintel/domain';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import {
  Pressable,
  StyleSheet,
  useWindowDimensions,
  Vibration,
  View,
} from 'react-native';
import { useConfirm } from '../../hooks/useConfirm';
import { type ColorName, sizes, spacing } from '../../theme';
import { Icon, Spinner, Text } from '../common';
import { HoldFace } from './HoldFace';
import { HoldRing } from './HoldRing';

const HOLD_DURATION_SEC = 2;
const HOLD_DURATION_MS = HOLD_DURATION_SEC * SECOND_MS;

interface HoldButtonProps {
  /** A verb phrase: "send police". */
  action: string;
  fill: ColorName;
  disabled: boolean;
  isSending: boolean;
  /** The parent owns this state, because it must disable scrolling, which cancels a press. */
  isPressed: boolean;
  onPressedChange(isPressed: boolean): void;
  onComplete(): void;
}

export function HoldButton({
  action,
  fill,
  disabled,
  isSending,
  isPressed,
  onPressedChange,
  onComplete,
}: HoldButtonProps): ReactElement {
  const confirm = useConfirm();
  const { width, height } = useWindowDimensions();
  const diameter = Math.min(width * 0.55, height * 0.26);
  const isEnabled = !disabled && !isSending;
  const isHolding = isPressed && isEnabled;

  const completeHold = useEffectEvent(() => {
    onPressedChange(false);
    Vibration.vibrate();
    onComplete();
  });

  useEffect(() => {
    if (!isHolding) {
      return;
    }
    const timer = setTimeout(() => completeHold(), HOLD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isHolding]);

  /** Screen readers activate a control without holding it, so a dialog guards against accidents. */
  async function confirmWithoutHold(): Promise<void> {
    const options = {
      title: 'Are you sure?',
      message: `This asks Lintel to ${action}.`,
      confirmLabel: `Yes, ${action}`,
      destructive: true,
    };
    if (isEnabled && (await confirm(options))) {
      onComplete();
    }
  }

  function renderFace(): ReactElement {
    if (isSending) {
      return (
        <HoldFace fill={fill} caption="Sending…">
          <Spinner color="onFill" size="large" />
        </HoldFace>
      );
    }
    if (disabled) {
      return (
        <HoldFace fill="disabledFill" caption="Not available">
          <Icon name="block" size={sizes.iconLarge} color="onFill" />
        </HoldFace>
      );
    }
    return (
      <HoldFace fill={fill} caption={`${HOLD_DURATION_SEC} s to ${action}`}>
        <Text variant="title" color="onFill" maxFontSizeMultiplier={1.2}>
          Hold
        </Text>
      </HoldFace>
    );
  }

  return (
    <View style={styles.container}>
      <Pressable
        role="button"
        aria-label={`Hold to ${action}`}
        aria-busy={isSending}
        accessibilityActions={[{ name: 'activate', label: action }]}
        onAccessibilityAction={confirmWithoutHold}
        onAccessibilityTap={confirmWithoutHold}
        disabled={!isEnabled}
        pressRetentionOffset={spacing.xxxl}
        onPressIn={() => onPressedChange(true)}
        onPressOut={() => onPressedChange(false)}
        style={{ width: diameter, height: diameter }}
      >
        <HoldRing
          isFilling={isHolding || isSending}
          durationMs={HOLD_DURATION_MS}
        />
        {renderFace()}
      </Pressable>
      {!disabled && (
        <Text variant="secondary" color="textMuted">
          Let go to stop.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
