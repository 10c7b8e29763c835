import { useEffect, useEffectEvent, useRef } from 'react';
import { type AppSocket, openAppSocket } from '../api/appSocket';
import { topicsChanged } from '../store/invalidation';
import { serverStatusReset } from '../store/slices/connectionSlice';
import { snapshotReceived } from '../store/slices/imagesSlice';
import { sessionRejected } from '../store/slices/sessionSlice';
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

  const sendPresence = useEffectEvent(() =>
    socketRef.current?.send({
      type: 'presence',
      foreground: true,
      watchedLocationIds,
    }),
  );

  useEffect(() => {
    if (!credentials || !isForeground || !hasNetwork) {
      return;
    }
    // A response that arrived in the background says nothing about the present.
    dispatch(serverStatusReset());
    const socket = openAppSocket(credentials, {
      onConnect() {
        sendPresence();
        // The server reports only the changes that follow `presence`.
        refreshAll();
      },
      onMessage(message) {
        if (message.type === 'changed') {
          dispatch(topicsChanged(message.topics));
        } else if (message.type === 'snapshot') {
          dispatch(snapshotReceived(message));
        }
      },
      // The resulting Dashboard read determines whether the app is offline.
      onDisconnect: () => dispatch(topicsChanged(['locations'])),
      onUnauthenticated: () => dispatch(sessionRejected(credentials)),
    });
    socketRef.current = socket;
    return () => {
      socket.close();
      dispatch(serverStatusReset());
    };
  }, [credentials, dispatch, hasNetwork, isForeground, refreshAll]);

  useEffect(() => sendPresence(), [watchedLocationIds]);
}
