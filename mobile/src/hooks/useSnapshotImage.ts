import { selectLatestSnapshot } from '../store/selectors';
import { useCachedImage } from './useCachedImage';
import { useAppSelector } from './useStore';

/** A device's latest picture, from the offline cache. */
export function useSnapshotImage(deviceId: string): {
  uri: string | null;
  takenAt: string | undefined;
} {
  const snapshot = useAppSelector(state =>
    selectLatestSnapshot(state, deviceId),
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
