import {useShowToast} from '../components/ui';
import {useErrorMessage} from './useErrorMessage';

/**
 * Returns a function that awaits a mutation, shows its error or
 * `successMessage` in a toast, and resolves to whether it succeeded.
 */
export function useRunAction() {
  const showToast = useShowToast();
  const getErrorMessage = useErrorMessage();

  return async (
    mutation: PromiseLike<{error?: unknown}>,
    successMessage?: string,
  ): Promise<boolean> => {
    const {error} = await mutation;
    if (error) {
      showToast({kind: 'error', text: getErrorMessage(error)});
    } else if (successMessage) {
      showToast({kind: 'success', text: successMessage});
    }
    return !error;
  };
}
