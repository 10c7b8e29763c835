import { usePreference } from '../usePreference';
import { useServices } from '../useServices';

/** Returns null until the user enters an address in a build without a default. */
export function useServerUrl(): string | null {
  const [serverUrl] = usePreference('serverUrl');
  const { defaultServerUrl } = useServices();
  return serverUrl ?? defaultServerUrl;
}
