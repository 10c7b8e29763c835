import { changeTopicSchema } from '@lintel/domain';
import { useCallback } from 'react';
import { baseApi } from '../api/baseApi';
import { useAppDispatch } from './useStore';

/** Returns a stable function that fetches every displayed query again. */
export function useRefreshAll(): () => void {
  const dispatch = useAppDispatch();
  return useCallback(() => {
    dispatch(baseApi.util.invalidateTags(changeTopicSchema.options));
  }, [dispatch]);
}
