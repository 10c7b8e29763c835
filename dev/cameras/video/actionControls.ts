import { type ActionName, ACTIONS, type SceneAction } from '../scenes/actions';
import type { SceneName } from '../scenes/backgrounds';
import type { ClipPlayer } from './clipPlayer';
import { type Clip, loadSceneClip } from './clips';

export interface ActionControls {
  /** Fills the cache, so that `playAction` starts within a second. */
  prepareAction(action: ActionName): Promise<void>;
  /** Resolves when the action has ended. */
  playAction(action: ActionName): Promise<void>;
}

export function createActionControls(
  player: ClipPlayer,
  scene: SceneName,
  loadIdleClip: (hasParcel: boolean) => Promise<Clip>,
): ActionControls {
  let hasParcel = false;

  function loadActionClip(action: ActionName): Promise<Clip> {
    const drawsParcel = 'leavesParcel' in ACTIONS[action];
    return loadSceneClip({
      scene,
      action,
      hasParcel: hasParcel && !drawsParcel,
    });
  }

  return {
    async prepareAction(action) {
      await loadActionClip(action);
    },
    async playAction(action) {
      const clip = await loadActionClip(action);
      const { leavesParcel }: SceneAction = ACTIONS[action];
      hasParcel = leavesParcel ?? hasParcel;
      await player.playClip(clip, await loadIdleClip(hasParcel));
    },
  };
}
