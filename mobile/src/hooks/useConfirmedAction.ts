import { type AsyncAction, useAsyncAction } from './useAsyncAction';
import { type ConfirmOptions, useConfirm } from './useConfirm';

/** A destructive `useAsyncAction` that starts only after the user confirms it. */
export function useConfirmedAction(
  { failureTitle, ...options }: ConfirmOptions & { failureTitle: string },
  action: () => Promise<unknown>,
): AsyncAction {
  const confirm = useConfirm();
  const { run, isPending } = useAsyncAction(failureTitle, action);
  return {
    isPending,
    async run() {
      if (await confirm({ destructive: true, ...options })) {
        await run();
      }
    },
  };
}
