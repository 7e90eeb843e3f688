import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useAdapters } from '../../adapters/adapters.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { waitForDoubleTapEnd } from '../../ui/double-tap.ts';
import { useToast } from '../../ui/ToastProvider.tsx';
import { useAction } from '../../ui/use-action.ts';
import { catchConflict } from './conflict.ts';

const MUTATION_KEY = ['acknowledgeDoubleTapWindow'];

/**
 * All Acknowledge buttons share one window, because a second tap would reach the row that moves up.
 * It is a mutation, whose state outlives the pressed button and is visible to the others.
 */
function useSharedDoubleTapWindow() {
  const { clock } = useAdapters();
  const { mutate } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: () => waitForDoubleTapEnd(clock),
    networkMode: 'always',
    // It holds no data, so it needs no garbage collection timer.
    gcTime: Infinity,
  });
  return { startWindow: mutate, isInWindow: useIsMutating({ mutationKey: MUTATION_KEY }) > 0 };
}

export function AcknowledgeButton({ sendRequest, isPrimary }: { sendRequest(): Promise<unknown>; isPrimary: boolean }) {
  const t = useTranslate();
  const showToast = useToast();
  const { startWindow, isInWindow } = useSharedDoubleTapWindow();
  const [acknowledgeRecord, isBusy] = useAction(async () => {
    startWindow();
    const conflictMessage = await catchConflict(t, sendRequest());
    if (conflictMessage !== undefined) showToast(conflictMessage, 'warning');
  });
  return (
    <Button
      variant={isPrimary ? 'primary' : 'secondary'}
      label={t('handling.acknowledge')}
      isBusy={isBusy}
      isInert={isInWindow}
      onPress={acknowledgeRecord}
    />
  );
}
