import type { ReactElement } from 'react';
import { useSignedUrl } from '../../hooks/useSignedUrl';
import { Picture, type PictureProps } from './Picture';

interface SignedPictureProps extends Omit<PictureProps, 'uri' | 'onError'> {
  mediaKey: string;
  /** The signed URL that came with `mediaKey`. It may have expired. */
  url: string;
}

function RenewingPicture({
  mediaKey,
  url,
  ...props
}: SignedPictureProps): ReactElement {
  const { currentUrl, reportFailure } = useSignedUrl(mediaKey, url);
  return <Picture uri={currentUrl} onError={reportFailure} {...props} />;
}

/** A picture from the server that renews its URL when loading fails. */
export function SignedPicture(props: SignedPictureProps): ReactElement {
  return <RenewingPicture key={props.mediaKey} {...props} />;
}
