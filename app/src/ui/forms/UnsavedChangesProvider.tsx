import { useFocusEffect, usePreventRemove } from 'expo-router';
import { createContext, type PropsWithChildren, useCallback, useState } from 'react';
import { useTranslate } from '../../i18n/use-translate.ts';
import { createObservable, type Observable } from '../../store/observable.ts';
import { useRequiredContext } from '../../use-required-context.ts';
import { useConfirm } from '../ConfirmProvider.tsx';

/** Whether the form on screen has unsaved changes. */
const UnsavedChangesContext = createContext<Observable<boolean> | null>(null);

export function UnsavedChangesProvider({ children }: PropsWithChildren) {
  const [hasUnsavedChanges] = useState(() => createObservable(false));
  return <UnsavedChangesContext value={hasUnsavedChanges}>{children}</UnsavedChangesContext>;
}

export function useUnsavedChanges(): Observable<boolean> {
  return useRequiredContext(UnsavedChangesContext, 'UnsavedChangesContext');
}

/** Returns a function that runs `leaveForm` at once, or after the user has agreed to discard unsaved changes. */
export function useDiscardConfirmation(): (leaveForm: () => void) => void {
  const t = useTranslate();
  const requestConfirmation = useConfirm();
  const hasUnsavedChanges = useUnsavedChanges();
  const confirmation = {
    title: t('common.discardTitle'),
    message: t('common.discardMessage'),
    confirmLabel: t('common.discard'),
    isDestructive: true,
  };
  return async (leaveForm) => {
    if (!hasUnsavedChanges.getValue() || (await requestConfirmation(confirmation))) leaveForm();
  };
}

/** Makes useDiscardConfirmation ask while `hasUnsavedChanges` is true. */
export function useUnsavedChangesFlag(hasUnsavedChanges: boolean): void {
  const { setValue } = useUnsavedChanges();
  // On a phone a covered form stays mounted, and reports its changes again when the user returns to it.
  useFocusEffect(
    useCallback(() => {
      setValue(hasUnsavedChanges);
      return () => setValue(false);
    }, [hasUnsavedChanges, setValue]),
  );
}

/** Makes leaving the screen ask first while `hasUnsavedChanges` is true, going back included. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): void {
  const runAfterDiscard = useDiscardConfirmation();
  const [isDiscarded, setIsDiscarded] = useState(false);
  useUnsavedChangesFlag(hasUnsavedChanges);
  usePreventRemove(hasUnsavedChanges && !isDiscarded, ({ repeat }) =>
    runAfterDiscard(() => {
      setIsDiscarded(true);
      repeat();
    }),
  );
}
