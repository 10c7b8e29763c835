import { useEffect } from 'react';
import { showToast } from '../../utils/toast';
import { useServices } from '../useServices';

/** Shows alerts inside the app while the system is not allowed to display them. */
export function usePushToasts(): void {
  const { push } = useServices();
  useEffect(
    () =>
      push.onMessage(({ title, body, sound }, isDisplayed) => {
        if (sound && !isDisplayed) {
          showToast('warning', title, body);
        }
      }),
    [push],
  );
}
