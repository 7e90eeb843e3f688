import { EventDetailSchema, EventStatusChangeSchema } from '@patrol/domain/schemas/events';
import { useState } from 'react';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useApi } from '../../queries/use-queries.ts';
import { Banner } from '../../ui/Banner.tsx';
import { FormDialog } from '../../ui/forms/FormDialog.tsx';
import { useSchemaForm } from '../../ui/forms/use-schema-form.ts';
import { TextInput } from '../../ui/inputs/TextInput.tsx';
import { catchConflict } from '../handling/conflict.ts';

export function CloseEventDialog({ eventId, onClose }: { eventId: string; onClose(): void }) {
  const t = useTranslate();
  const api = useApi();
  const [conflictMessage, setConflictMessage] = useState<string>();
  const form = useSchemaForm({
    schema: EventStatusChangeSchema,
    defaultValues: { status: 'closed', note: '' },
    async onSubmit(change) {
      const message = await catchConflict(t, api.patch(`/events/${eventId}`, EventDetailSchema, change));
      if (message === undefined) onClose();
      else setConflictMessage(message);
    },
  });
  return (
    <FormDialog
      title={t('events.handling.close')}
      form={form}
      submitLabel={t('events.handling.confirmClose')}
      onClose={onClose}
    >
      <TextInput
        label={t('events.handling.outcome')}
        hint={t('events.handling.closeHint')}
        multiline
        autoFocus
        {...form.bindField('note')}
      />
      {conflictMessage !== undefined && <Banner tone="warning" message={conflictMessage} />}
    </FormDialog>
  );
}
