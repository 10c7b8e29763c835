import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { getEmergencyNumber } from '../../utils/emergency/emergencyNumber';
import { showToast } from '../../utils/toast';
import { Button } from '../common';

interface CallEmergencyButtonProps {
  /** Defaults to the phone's region. */
  countryCode?: string;
  /** Set when calling is the only way to get help. */
  prominent?: boolean;
}

/** Opens the phone's dialer. It needs neither the server nor a plan. */
export function CallEmergencyButton({
  countryCode,
  prominent = false,
}: CallEmergencyButtonProps): ReactElement {
  const { phone } = useServices();
  const emergencyNumber = getEmergencyNumber(countryCode ?? phone.countryCode);

  async function openDialer(): Promise<void> {
    try {
      await Linking.openURL(`tel:${emergencyNumber}`);
    } catch {
      showToast(
        'error',
        'Could not start the call',
        `Dial ${emergencyNumber} on any phone.`,
      );
    }
  }

  return (
    <Button
      label="Call emergency services"
      icon="call"
      variant={prominent ? 'danger' : 'secondary'}
      onPress={openDialer}
    />
  );
}
