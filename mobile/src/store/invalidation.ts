import { type ChangeTopic, changeTopicSchema } from '@lintel/domain';
import {
  createAction,
  prepareAutoBatched,
  type TypedStartListening,
} from '@reduxjs/toolkit';
import { baseApi } from '../api/baseApi';
import { armingSettled } from './slices/armingSlice';
import { networkChanged } from './slices/connectionSlice';
import type { RootState } from './store';

/** Bounds how long an unanswered arming request delays other updates. */
const MAX_DELAY_MS = 1000;

/** Invalidates the queries of the topics. */
export const topicsChanged = createAction(
  'invalidation/topicsChanged',
  prepareAutoBatched<ChangeTopic[]>(),
);

function selectIsArming(state: RootState): boolean {
  return state.arming.pendingLocationIds.length > 0;
}

/** Arming reports several changes per location. They are merged into one refetch after the last response. */
export function startInvalidationListeners(
  startListening: TypedStartListening<RootState>,
): void {
  const changedTopics = new Set<ChangeTopic>();

  startListening({
    actionCreator: topicsChanged,
    effect: async ({ payload: topics }, { condition, dispatch, getState }) => {
      const isScheduled = changedTopics.size > 0;
      topics.forEach(topic => changedTopics.add(topic));
      if (isScheduled) {
        return;
      }
      if (selectIsArming(getState())) {
        await condition(
          (_action, state) => !selectIsArming(state),
          MAX_DELAY_MS,
        );
      }
      const mergedTopics = [...changedTopics];
      changedTopics.clear();
      dispatch(baseApi.util.invalidateTags(mergedTopics));
    },
  });

  startListening({
    actionCreator: networkChanged,
    effect: ({ payload: hasNetwork }, { dispatch, getOriginalState }) => {
      if (hasNetwork && !getOriginalState().connection.hasNetwork) {
        dispatch(topicsChanged(changeTopicSchema.options));
      }
    },
  });

  // After a failure too, because a timed-out request may have been applied.
  startListening({
    actionCreator: armingSettled,
    effect: (_action, { dispatch }) => {
      dispatch(topicsChanged(['locations', 'history']));
    },
  });
}
