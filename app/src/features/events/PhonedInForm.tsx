import { EventDetailSchema, PhonedInEventSchema } from '@patrol/domain/schemas/events';
import { router } from 'expo-router';
import { useState } from 'react';
import { useAdapters } from '../../adapters/adapters.ts';
import { AppError, getErrorCode } from '../../app-error.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useApi } from '../../queries/use-queries.ts';
import { FormBody } from '../../ui/forms/FormBody.tsx';
import { useSchemaForm } from '../../ui/forms/use-schema-form.ts';
import { ChipInput } from '../../ui/inputs/ChipInput.tsx';
import { TextInput } from '../../ui/inputs/TextInput.tsx';
import { SiteInput } from '../records/SiteInput.tsx';
import { useDefaultSiteId } from '../records/use-default-site-id.ts';
import { useEventOptions } from './use-event-options.ts';

export function PhonedInForm() {
  const t = useTranslate();
  const api = useApi();
  const options = useEventOptions();
  const { generateId } = useAdapters();
  const [id] = useState(() => generateId());
  const siteId = useDefaultSiteId();
  const form = useSchemaForm({
    schema: PhonedInEventSchema,
    defaultValues: { id, siteId, type: 'incident', severity: 1, text: '' },
    async onSubmit(values) {
      await api.post('/events', EventDetailSchema, values).catch((error: unknown) => {
        // Both codes mean that an earlier attempt was stored. With id_conflict, its values differ from these.
        const code = getErrorCode(error);
        if (code === 'id_conflict') throw new AppError('event_already_saved', String(error));
        if (code !== 'already_synced') throw error;
      });
      router.setParams({ id });
    },
  });
  return (
    <FormBody form={form}>
      <SiteInput {...form.bindField('siteId')} />
      <ChipInput {...options.type} {...form.bindField('type')} />
      <ChipInput {...options.category} {...form.bindField('category')} />
      <ChipInput {...options.severity} {...form.bindField('severity')} />
      <TextInput label={t('events.text')} hint={t('events.phonedIn.hint')} multiline {...form.bindField('text')} />
    </FormBody>
  );
}
