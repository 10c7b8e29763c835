import { changeTopicSchema } from '@lintel/domain';
import { useCallback } from 'react';
import { topicsChanged } from '../store/invalidation';
import { useAppDispatch } from './useStore';

/** Returns a stable function that fetches every displayed query again. */
export function useRefreshAll(): () => void {
  const dispatch = useAppDispatch();
  return useCallback(() => {
    dispatch(topicsChanged(changeTopicSchema.options));
  }, [dispatch]);
}
