import { useEffect, useRef, useState } from 'react';
import { type AppSocket, openAppSocket } from '../api/appSocket';
import { baseApi } from '../api/baseApi';
import { socketClosed } from '../store/slices/connectionSlice';
import { snapshotReceived } from '../store/slices/imagesSlice';
import { sessionEnded } from '../store/slices/sessionSlice';
import { useIsForeground } from './useIsForeground';
import { useRefreshAll } from './useRefreshAll';
import { useCredentials } from './useSession';
import { useAppDispatch, useAppSelector } from './useStore';

/** Keeps a socket open in the foreground. It reports presence and applies the server's changes. */
export function useServerUpdates(): void {
  const dispatch = useAppDispatch();
  const refreshAll = useRefreshAll();
  const credentials = useCredentials();
  const isForeground = useIsForeground();
  const hasNetwork = useAppSelector(state => state.connection.hasNetwork);
  const watchedLocationIds = useAppSelector(
    state => state.connection.watchedLocationIds,
  );
  const socketRef = useRef<AppSocket>(null);
  const [connectionCount, setConnectionCount] = useState(0);

  useEffect(() => {
    if (!credentials || !isForeground || !hasNetwork) {
      return;
    }
    const socket = openAppSocket(credentials, {
      onConnect() {
        setConnectionCount(count => count + 1);
        // Changes made while disconnected are not replayed.
        refreshAll();
      },
      onMessage(message) {
        if (message.type === 'changed') {
          dispatch(baseApi.util.invalidateTags(message.topics));
        } else if (message.type === 'snapshot') {
          dispatch(snapshotReceived(message));
        }
      },
      // The resulting Dashboard read determines whether the app is offline.
      onDisconnect: () => dispatch(baseApi.util.invalidateTags(['locations'])),
      onUnauthenticated: () => dispatch(sessionEnded('expired')),
    });
    socketRef.current = socket;
    return () => {
      socket.close();
      dispatch(socketClosed());
    };
  }, [credentials, dispatch, hasNetwork, isForeground, refreshAll]);

  useEffect(() => {
    socketRef.current?.send({
      type: 'presence',
      foreground: true,
      watchedLocationIds,
    });
  }, [connectionCount, watchedLocationIds]);
}
