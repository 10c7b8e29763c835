import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { toast } from 'sonner';

/** Runs a change, reports its result in a toast, and reloads what the page shows. */
export function useAction<Input = void>(
  run: (input: Input) => Promise<unknown>,
  successMessage?: string,
): UseMutationResult<unknown, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: run,
    onSuccess: () => successMessage && toast.success(successMessage),
    onError: error => toast.error(error.message),
    onSettled: () => queryClient.invalidateQueries(),
  });
}
