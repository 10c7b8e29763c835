import type { CameraEvent } from '@lintel/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEventActions } from '../../hooks/feed/useEventActions';
import type { AsyncAction } from '../../hooks/useAsyncAction';
import { spacing } from '../../theme';
import { type IconAppearance, IconSquare, Text, Touchable } from '../common';

interface ActionButtonProps extends IconAppearance {
  label: string;
  action: AsyncAction;
}

function ActionButton({
  label,
  action,
  ...appearance
}: ActionButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-busy={action.isPending}
      disabled={action.isPending}
      onPress={action.run}
      style={styles.button}
    >
      <IconSquare {...appearance} />
      <Text variant="caption" align="center" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

export function EventActionBar({
  event,
}: {
  event: CameraEvent;
}): ReactElement {
  const { share, download, toggleReviewed, remove } = useEventActions(event);
  return (
    <View style={styles.bar}>
      <ActionButton label="Share" icon="share" tint="blue" action={share} />
      <ActionButton
        label="Download"
        icon="download"
        tint="blue"
        action={download}
      />
      <ActionButton
        label={event.reviewed ? 'Reviewed' : 'Mark reviewed'}
        icon="check"
        tint={event.reviewed ? 'blue' : 'gray'}
        action={toggleReviewed}
      />
      <ActionButton label="Delete" icon="delete" tint="red" action={remove} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', marginBottom: spacing.xs },
  button: { flex: 1, alignItems: 'center', gap: 6 },
});
