import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { Talk, TalkStatus } from '../../hooks/live/useTalk';
import { darkColors, radii, spacing } from '../../theme';
import { Icon, Spinner, Text } from '../common';

const LABELS: Record<TalkStatus, string> = {
  idle: 'Hold to talk',
  connecting: 'Keep holding…',
  talking: 'Speak now',
};

/** How far the thumb may slide off the button before the press ends. */
const PRESS_RETENTION_OFFSET = 120;

interface TalkButtonProps {
  talk: Talk;
  disabled: boolean;
  compact: boolean;
}

export function TalkButton({
  talk,
  disabled,
  compact,
}: TalkButtonProps): ReactElement {
  const { status } = talk;
  // Screen readers cannot hold. TalkBack sends the `activate` action, VoiceOver a tap.
  const toggleTalk = status === 'idle' ? talk.start : talk.stop;
  const size = compact ? 64 : 88;
  return (
    <Pressable
      role="button"
      aria-label={LABELS[status]}
      accessibilityHint="Double tap to start talking, and again to stop."
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={toggleTalk}
      onAccessibilityTap={toggleTalk}
      disabled={disabled}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      onPressIn={talk.start}
      onPressOut={talk.stop}
      style={[styles.button, disabled && styles.disabled]}
    >
      <View
        style={[
          styles.circle,
          status === 'talking' && styles.talking,
          { width: size, height: size },
        ]}
      >
        {status === 'connecting' ? (
          <Spinner color="onFill" size="large" />
        ) : (
          <Icon name="mic" size={size * 0.45} color="onFill" />
        )}
      </View>
      {!compact && <Text variant="caption">{LABELS[status]}</Text>}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', alignSelf: 'center', gap: spacing.sm },
  disabled: { opacity: 0.5 },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: darkColors.primaryFill,
  },
  talking: {
    borderWidth: 4,
    borderColor: darkColors.success,
    backgroundColor: darkColors.successFill,
  },
});
