import { useCallback, useEffect, useState } from 'react';
import type { PermissionName, PermissionState } from '../services';
import { useIsForeground } from './useIsForeground';
import { useServices } from './useServices';

interface Permission {
  /** Null until the first check completes. */
  state: PermissionState | null;
  request(): Promise<PermissionState>;
}

/** Checks again when the app returns to the foreground, as from the system settings. */
export function usePermission(name: PermissionName): Permission {
  const { permissions } = useServices();
  const isForeground = useIsForeground();
  const [state, setState] = useState<PermissionState | null>(null);

  useEffect(() => {
    if (isForeground) {
      void permissions.checkPermission(name).then(setState);
    }
  }, [isForeground, name, permissions]);

  const request = useCallback(async () => {
    const nextState = await permissions.requestPermission(name);
    setState(nextState);
    return nextState;
  }, [name, permissions]);

  return { state, request };
}
