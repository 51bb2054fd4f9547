import {type ApiFailure, getErrorCode} from '../api/errors';
import {useShowToast} from '../components/ui';
import {useErrorMessage} from './useErrorMessage';

/**
 * Returns a function that awaits a mutation, shows its error or
 * `successMessage` in a toast, and resolves to whether it succeeded.
 * `messageByErrorCode` replaces the general message of an error code.
 */
export function useRunAction() {
  const showToast = useShowToast();
  const getErrorMessage = useErrorMessage();

  return async (
    mutation: PromiseLike<{error?: unknown}>,
    successMessage?: string,
    messageByErrorCode: Partial<Record<ApiFailure['code'], string>> = {},
  ): Promise<boolean> => {
    const {error} = await mutation;
    if (error) {
      const text =
        messageByErrorCode[getErrorCode(error)] ?? getErrorMessage(error);
      showToast({kind: 'error', text});
    } else if (successMessage) {
      showToast({kind: 'success', text: successMessage});
    }
    return !error;
  };
}
