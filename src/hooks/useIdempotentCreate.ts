import {nanoid} from '@reduxjs/toolkit';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useShowToast} from '../components/ui';
import {isSameText} from '../utils/text';

function matchesRequest<Saved extends object>(
  saved: Saved,
  request: Partial<Saved>,
): boolean {
  const savedValues = new Map(Object.entries(saved));
  return Object.entries(request).every(([name, value]) =>
    isSameText(String(savedValues.get(name)), String(value)),
  );
}

/**
 * Returns a function that creates a record and reports it in a toast. Every
 * call from one form has the same key, so a retry after a timeout cannot create
 * a second record. If the form was edited in between, the toast says so.
 */
export function useIdempotentCreate() {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const [idempotencyKey] = useState(() => nanoid());
  const attemptCount = useRef(0);

  return async <Saved extends object>(
    request: NoInfer<Partial<Saved>>,
    send: (headers: {'idempotency-key': string}) => Promise<Saved>,
    getSuccessText: (saved: Saved) => string | undefined,
  ): Promise<Saved> => {
    attemptCount.current += 1;
    const saved = await send({'idempotency-key': idempotencyKey});
    const text = getSuccessText(saved);
    if (attemptCount.current > 1 && !matchesRequest(saved, request)) {
      showToast({kind: 'error', text: t('common.firstAttemptSaved')});
    } else if (text) {
      showToast({kind: 'success', text});
    }
    return saved;
  };
}
