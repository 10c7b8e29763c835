import { selectServerUrl } from '../../store/selectors';
import { useServices } from '../useServices';
import { useAppSelector } from '../useStore';

export function useServerUrl(): string | null {
  const services = useServices();
  return useAppSelector(state => selectServerUrl(state, services));
}
