import type { ReactElement } from 'react';
import { useDevice } from '../../hooks/useDevices';
import { useLocation } from '../../hooks/useLocations';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { upsellClosed } from '../../store/slices/upsellSlice';
import { Dialog } from './Dialog';
import { Upsell } from './Upsell';

const TITLE = 'This needs a plan';

/** Opens when the server refuses any call with the reason `entitlement`. */
export function UpsellDialog(): ReactElement | null {
  const dispatch = useAppDispatch();
  const subject = useAppSelector(state => state.upsell.subject);
  const device = useDevice(subject?.deviceId);
  const location = useLocation(subject?.locationId ?? device?.locationId);

  function closeDialog(): void {
    dispatch(upsellClosed());
  }

  return (
    subject && (
      <Dialog accessibilityLabel={TITLE} onClose={closeDialog}>
        <Upsell
          title={TITLE}
          location={location}
          onDismiss={closeDialog}
          onOpenPlan={closeDialog}
        />
      </Dialog>
    )
  );
}
