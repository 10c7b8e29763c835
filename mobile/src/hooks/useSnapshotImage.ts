import { useIsFocused } from '@react-navigation/native';
import { selectLatestSnapshot } from '../store/selectors';
import { useCachedImage } from './useCachedImage';
import { useAppSelector } from './useStore';

/** A device's latest picture, from the offline cache. Only a focused screen downloads a newer one. */
export function useSnapshotImage(deviceId: string): {
  uri: string | null;
  takenAt: string | undefined;
} {
  const isFocused = useIsFocused();
  const snapshot = useAppSelector(state =>
    isFocused ? selectLatestSnapshot(state, deviceId) : null,
  );
  const { uri, version } = useCachedImage(
    deviceId,
    snapshot && {
      mediaKey: snapshot.key,
      url: snapshot.url,
      version: snapshot.takenAt,
    },
  );
  return { uri, takenAt: version };
}
