import { type Alert, AlertSchema } from '@patrol/domain/schemas/alerts';
import { useState } from 'react';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useApi } from '../../queries/use-queries.ts';
import { ClosingNoteDialog } from '../handling/ClosingNoteDialog.tsx';

export function ResolveAlertDialog({ alert, onClose }: { alert: Alert; onClose(): void }) {
  const t = useTranslate();
  const api = useApi();
  const [sosCount, setSosCount] = useState(alert.sosCount);

  function resolveAlert(note: string | null): Promise<Alert> {
    // After a further SOS the server rejects the outdated sosCount with a warning. The next attempt sends the new one.
    setSosCount(alert.sosCount);
    return api.post(`/alerts/${alert.id}/resolve`, AlertSchema, { note, sosCount });
  }

  return (
    <ClosingNoteDialog
      title={t('safety.alerts.resolveTitle')}
      submitLabel={t('safety.alerts.resolveTitle')}
      noteLabel={t('safety.alerts.note')}
      noteHint={alert.type === 'sos' ? undefined : t('safety.alerts.noteOptional')}
      sendRequest={resolveAlert}
      onClose={onClose}
    />
  );
}
