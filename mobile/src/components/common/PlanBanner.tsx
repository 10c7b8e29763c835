import type { ReactElement } from 'react';
import { useAppDispatch } from '../../hooks/useStore';
import { upsellOpened } from '../../store/slices/upsellSlice';
import { Banner } from './Banner';

interface PlanBannerProps {
  locationId: string;
  message: string;
}

/** Says that a feature needs a plan, and opens the upsell on request. */
export function PlanBanner({
  locationId,
  message,
}: PlanBannerProps): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Banner
      icon="lock"
      tint="blue"
      message={message}
      action={{
        label: 'Learn more',
        onPress: () => dispatch(upsellOpened({ locationId })),
      }}
    />
  );
}
