import { useEffect } from 'react';
import { showToast } from '../../utils/toast';
import { useServices } from '../useServices';

/** Shows alerts inside the app while the system is not allowed to display them. */
export function usePushToasts(): void {
  const { push, permissions } = useServices();
  useEffect(
    () =>
      push.onMessage(({ title, body, sound }) => {
        void permissions.checkPermission('notifications').then(state => {
          if (sound && state !== 'granted') {
            showToast('warning', title, body);
          }
        });
      }),
    [permissions, push],
  );
}
