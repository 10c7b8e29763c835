import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Button, type ButtonAction } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { Row } from './Row';

interface PromptCardProps {
  icon: IconName;
  title: string;
  message: string;
  accept: ButtonAction;
  dismiss: ButtonAction;
}

/** An offer that sits among a screen's content and blocks nothing. */
export function PromptCard({
  icon,
  title,
  message,
  accept,
  dismiss,
}: PromptCardProps): ReactElement {
  return (
    <Card variant="rows">
      <Row icon={icon} title={title} subtitle={message} />
      <View style={styles.actions}>
        <Button
          {...dismiss}
          variant="secondary"
          compact
          style={styles.action}
        />
        <Button {...accept} compact style={styles.action} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  action: { flexGrow: 1, minWidth: '45%' },
});
