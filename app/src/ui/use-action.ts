import { describeErrorCode } from '@patrol/domain/locales/describe';
import { useRef, useState } from 'react';
import { getErrorCode } from '../app-error.ts';
import { useTranslate } from '../i18n/use-translate.ts';
import { useToast } from './ToastProvider.tsx';

/** Wraps what a button does: a double tap runs it once, and a failure is shown as a toast. */
export function useAction<Arguments extends unknown[]>(performAction: (...values: Arguments) => Promise<unknown>) {
  const t = useTranslate();
  const showToast = useToast();
  const [isBusy, setIsBusy] = useState(false);
  const isBusyRef = useRef(false);

  async function runAction(...values: Arguments): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setIsBusy(true);
    try {
      await performAction(...values);
    } catch (error) {
      showToast(describeErrorCode(t, getErrorCode(error)), 'danger');
    } finally {
      isBusyRef.current = false;
      setIsBusy(false);
    }
  }

  return [runAction, isBusy] as const;
}
