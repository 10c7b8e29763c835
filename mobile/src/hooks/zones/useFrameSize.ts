import { useEffect, useState } from 'react';
import { Image } from 'react-native';
import { VIDEO_ASPECT_RATIO } from '../../theme';
import type { FrameSize } from '../../utils/zones/zoneGeometry';

/** The largest size within `bounds` that has the aspect ratio of the image at `uri`. */
export function useFrameSize(uri: string | null, bounds: FrameSize): FrameSize {
  const [aspectRatio, setAspectRatio] = useState(VIDEO_ASPECT_RATIO);

  useEffect(() => {
    if (uri) {
      Image.getSize(uri, (width, height) => setAspectRatio(width / height));
    }
  }, [uri]);

  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return { width, height: width / aspectRatio };
}
