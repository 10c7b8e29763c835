import type { ReactElement } from 'react';
import { Row, type RowProps } from '../common';

interface AddressRowProps extends Pick<
  RowProps,
  'maxTitleLines' | 'maxSubtitleLines' | 'onPress'
> {
  locationName: string;
  dispatchAddress: string;
}

/** Says where help is sent. */
export function AddressRow({
  locationName,
  dispatchAddress,
  ...props
}: AddressRowProps): ReactElement {
  return (
    <Row
      icon="location-on"
      tint="red"
      title={locationName}
      subtitle={dispatchAddress || 'No street address'}
      {...props}
    />
  );
}
