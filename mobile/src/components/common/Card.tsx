import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles, radii, shadows, spacing } from '../../theme';

interface CardProps extends ViewProps {
  /** `rows` leaves the padding to the `Row` children. */
  variant?: 'padded' | 'rows';
}

export function Card({
  variant = 'padded',
  style,
  ...props
}: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles[variant], style]} {...props} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  rows: { paddingVertical: spacing.xs },
}));
