import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { useToast } from '../../ui/ToastProvider.tsx';
import { useAction } from '../../ui/use-action.ts';
import { catchConflict } from './conflict.ts';

export function AcknowledgeButton({ sendRequest, isPrimary }: { sendRequest(): Promise<unknown>; isPrimary: boolean }) {
  const t = useTranslate();
  const showToast = useToast();
  const [acknowledgeRecord, isBusy] = useAction(async () => {
    const conflictMessage = await catchConflict(t, sendRequest());
    if (conflictMessage !== undefined) showToast(conflictMessage, 'warning');
  });
  return (
    <Button
      variant={isPrimary ? 'primary' : 'secondary'}
      label={t('handling.acknowledge')}
      isBusy={isBusy}
      onPress={acknowledgeRecord}
    />
  );
}
