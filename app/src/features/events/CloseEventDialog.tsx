import { EventDetailSchema } from '@patrol/domain/schemas/events';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useApi } from '../../queries/use-queries.ts';
import { ClosingNoteDialog } from '../handling/ClosingNoteDialog.tsx';

export function CloseEventDialog({ eventId, onClose }: { eventId: string; onClose(): void }) {
  const t = useTranslate();
  const api = useApi();
  return (
    <ClosingNoteDialog
      title={t('events.handling.close')}
      submitLabel={t('events.handling.confirmClose')}
      noteLabel={t('events.handling.outcome')}
      noteHint={t('events.handling.closeHint')}
      sendRequest={(note) => api.patch(`/events/${eventId}`, EventDetailSchema, { status: 'closed', note })}
      onClose={onClose}
    />
  );
}
