import type { ReactElement, ReactNode } from 'react';
import {
  Image,
  type ImageProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { createThemedStyles, VIDEO_ASPECT_RATIO } from '../../theme';
import { Icon } from './Icon';

export interface PictureProps extends Pick<
  ImageProps,
  'resizeMode' | 'onLoad' | 'onError'
> {
  /** Null shows a placeholder. */
  uri: string | null;
  style?: StyleProp<ViewStyle>;
  /** Overlays. */
  children?: ReactNode;
}

/** A decorative 16:9 camera picture over a placeholder. */
export function Picture({
  uri,
  style,
  children,
  ...imageProps
}: PictureProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      <Icon name="videocam" color="neutralAccent" />
      {uri ? (
        <Image
          aria-hidden
          source={{ uri }}
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
          {...imageProps}
        />
      ) : null}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    aspectRatio: VIDEO_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
}));
