import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, radii, spacing, useTheme } from '../../theme';
import { Text } from '../common';

interface HoldFaceProps {
  fill: ColorName;
  caption: string;
  /** Drawn above `caption`. */
  children: ReactNode;
}

/** The disc inside the hold button's ring. */
export function HoldFace({
  fill,
  caption,
  children,
}: HoldFaceProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.face, { backgroundColor: colors[fill] }]}>
      {children}
      <Text
        variant="secondary"
        color="onFill"
        align="center"
        maxFontSizeMultiplier={1.2}
        numberOfLines={2}
        adjustsFontSizeToFit
      >
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: spacing.md,
    padding: spacing.md,
    paddingTop: spacing.xs,
    borderRadius: radii.round,
    userSelect: 'none',
  },
});
