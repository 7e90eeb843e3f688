import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useAdapters } from '../../adapters/adapters.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { waitForDoubleTapEnd } from '../../ui/double-tap.ts';
import { useToast } from '../../ui/ToastProvider.tsx';
import { useAction } from '../../ui/use-action.ts';
import { catchConflict } from './conflict.ts';

const MUTATION_KEY = ['acknowledge'];

/** One record is acknowledged at a time, because a double tap would reach the row that moves up in its place. */
export function AcknowledgeButton({ sendRequest, isPrimary }: { sendRequest(): Promise<unknown>; isPrimary: boolean }) {
  const t = useTranslate();
  const showToast = useToast();
  const { clock } = useAdapters();
  const { mutateAsync } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: () => Promise.all([sendRequest(), waitForDoubleTapEnd(clock)]),
    networkMode: 'always',
    gcTime: Infinity,
  });
  const isAnyPending = useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
  const [acknowledgeRecord, isBusy] = useAction(async () => {
    const conflictMessage = await catchConflict(t, mutateAsync());
    if (conflictMessage !== undefined) showToast(conflictMessage, 'warning');
  });
  return (
    <Button
      variant={isPrimary ? 'primary' : 'secondary'}
      label={t('handling.acknowledge')}
      isBusy={isBusy}
      isInert={isAnyPending}
      onPress={acknowledgeRecord}
    />
  );
}
