import { type Alert, AlertResolutionSchema, AlertSchema } from '@patrol/domain/schemas/alerts';
import { useState } from 'react';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useApi } from '../../queries/use-queries.ts';
import { Banner } from '../../ui/Banner.tsx';
import { FormDialog } from '../../ui/forms/FormDialog.tsx';
import { useSchemaForm } from '../../ui/forms/use-schema-form.ts';
import { TextInput } from '../../ui/inputs/TextInput.tsx';
import { catchConflict } from '../handling/conflict.ts';

export function ResolveAlertDialog({ alert, onClose }: { alert: Alert; onClose(): void }) {
  const t = useTranslate();
  const api = useApi();
  const [conflictMessage, setConflictMessage] = useState<string>();
  const form = useSchemaForm({
    schema: AlertResolutionSchema,
    defaultValues: { note: '', sosCount: alert.sosCount },
    async onSubmit(values): Promise<void> {
      // After a further SOS the server rejects the outdated sosCount with a warning. The next attempt sends the new one.
      form.setFieldValue('sosCount', alert.sosCount);
      const message = await catchConflict(t, api.post(`/alerts/${alert.id}/resolve`, AlertSchema, values));
      if (message === undefined) onClose();
      else setConflictMessage(message);
    },
  });
  return (
    <FormDialog
      title={t('safety.alerts.resolveTitle')}
      form={form}
      submitLabel={t('safety.alerts.resolveTitle')}
      onClose={onClose}
    >
      <TextInput
        label={t('safety.alerts.note')}
        hint={alert.type === 'sos' ? undefined : t('safety.alerts.noteOptional')}
        multiline
        autoFocus
        {...form.bindField('note')}
      />
      {conflictMessage !== undefined && <Banner tone="warning" message={conflictMessage} />}
    </FormDialog>
  );
}
