import { useEffect } from 'react';
import { networkChanged } from '../store/slices/connectionSlice';
import { useServices } from './useServices';
import { useAppDispatch } from './useStore';

/** Copies the phone's network state into the store. */
export function useNetworkSync(): void {
  const dispatch = useAppDispatch();
  const { network } = useServices();
  useEffect(
    () => network.subscribe(hasNetwork => dispatch(networkChanged(hasNetwork))),
    [dispatch, network],
  );
}
