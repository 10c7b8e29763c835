import { selectIsOffline } from '../store/selectors';
import { useAppSelector } from './useStore';

/** True when the phone has no network or the server does not answer. */
export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}
