import { useTranslate } from '../../i18n/use-translate.ts';
import { useApi } from '../../queries/use-queries.ts';
import { Button, type ButtonProps } from '../../ui/Button.tsx';
import { useToast } from '../../ui/ToastProvider.tsx';
import { useAction } from '../../ui/use-action.ts';
import { requestStatusChange } from './status-change.ts';

export function AcknowledgeEventButton({ eventId, variant }: { eventId: string; variant: ButtonProps['variant'] }) {
  const t = useTranslate();
  const api = useApi();
  const showToast = useToast();
  const [acknowledgeEvent, isBusy] = useAction(async () => {
    const conflictMessage = await requestStatusChange(api, t, eventId, { status: 'acknowledged', note: null });
    if (conflictMessage !== undefined) showToast(conflictMessage, 'warning');
  });
  return (
    <Button variant={variant} label={t('events.handling.acknowledge')} isBusy={isBusy} onPress={acknowledgeEvent} />
  );
}
