import {useRef} from 'react';
import type {FieldValues, Path, UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {type ApiFailure, getErrorCode, isApiFailure} from '../api/errors';
import {useErrorMessage} from './useErrorMessage';

interface Options<Values extends FieldValues, Result> {
  /** Sends the request; call `.unwrap()` on the mutation so that a failure rejects. */
  send(values: Values): Promise<Result>;
  onSuccess?(result: Result): unknown;
  /** The field under which each error code is shown. Other codes become `formError`. */
  fieldByErrorCode?: Partial<Record<ApiFailure['code'], Path<Values>>>;
  /** Replaces the general message of an error code. */
  messageByErrorCode?: Partial<Record<ApiFailure['code'], string>>;
}

/** Validates and sends a form, and shows the server's errors without losing any input. */
export function useFormSubmit<Values extends FieldValues, Result>(
  form: UseFormReturn<Values>,
  {
    send,
    onSuccess,
    fieldByErrorCode = {},
    messageByErrorCode = {},
  }: Options<Values, Result>,
) {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isSendingRef = useRef(false);
  const isSavedRef = useRef(false);
  const {errors, isDirty, isSubmitting} = form.formState;

  function showError(error: unknown) {
    const invalidFields = Object.keys(
      (isApiFailure(error) && error.fields) || {},
    ).filter((name): name is Path<Values> => name in form.getValues());
    for (const name of invalidFields) {
      form.setError(name, {message: t('common.field.invalid')});
    }
    if (invalidFields.length === 0) {
      const code = getErrorCode(error);
      form.setError(fieldByErrorCode[code] ?? 'root', {
        message: messageByErrorCode[code] ?? getErrorMessage(error),
      });
    }
  }

  const validateAndSend = form.handleSubmit(async values => {
    try {
      const result = await send(values);
      isSavedRef.current = true;
      await onSuccess?.(result);
    } catch (error) {
      showError(error);
    }
  });

  async function submit() {
    if (!isSendingRef.current) {
      isSendingRef.current = true;
      await validateAndSend();
      isSendingRef.current = false;
    }
  }

  return {
    submit,
    isSubmitting,
    formError: errors.root?.message,
    discardGuardProps: {isDirty, isSavedRef},
  };
}
