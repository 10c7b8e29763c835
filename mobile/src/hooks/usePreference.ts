import { useCallback } from 'react';
import {
  type Preferences,
  preferencesChanged,
} from '../store/slices/preferencesSlice';
import { useAppDispatch, useAppSelector } from './useStore';

/** Like `useState`, for a value that is persisted on this phone. */
export function usePreference<Key extends keyof Preferences>(
  key: Key,
): [Preferences[Key], (value: Preferences[Key]) => void] {
  const dispatch = useAppDispatch();
  const value = useAppSelector(state => state.preferences[key]);
  const setValue = useCallback(
    (nextValue: Preferences[Key]) => {
      dispatch(preferencesChanged({ [key]: nextValue }));
    },
    [dispatch, key],
  );
  return [value, setValue];
}
