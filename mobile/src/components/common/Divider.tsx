import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, spacing } from '../../theme';

/** Separates groups of `Row`s in a card or a sheet. */
export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(colors => ({
  divider: {
    height: 1,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
    backgroundColor: colors.border,
  },
}));
