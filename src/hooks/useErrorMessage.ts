import {useTranslation} from 'react-i18next';
import {getErrorCode} from '../api/errors';

/** Returns a function that puts an API failure into the user's words. */
export function useErrorMessage(): (error: unknown) => string {
  const {t} = useTranslation();
  // A newer server can send a code that this release does not know.
  return error => t([`errors.${getErrorCode(error)}`, 'errors.INTERNAL_ERROR']);
}
