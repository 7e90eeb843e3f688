import { type Site, SiteInputSchema, SiteSchema } from '@patrol/domain/schemas/sites';
import { useState } from 'react';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useApi } from '../../queries/use-queries.ts';
import { FormBody } from '../../ui/forms/FormBody.tsx';
import { useSchemaForm } from '../../ui/forms/use-schema-form.ts';
import { NumberInput } from '../../ui/inputs/NumberInput.tsx';
import { TextInput } from '../../ui/inputs/TextInput.tsx';
import { useRecordNavigation } from '../../ui/ListDetailScreen.tsx';

export function SiteForm({ site }: { site?: Site }) {
  const t = useTranslate();
  const api = useApi();
  const { closeRecord } = useRecordNavigation('/sites');
  // A refetch must not advance the version, or a stale edit would overwrite a newer one.
  const [version] = useState(site?.version);
  const form = useSchemaForm({
    schema: SiteInputSchema,
    defaultValues: site ?? { name: '', timezone: '' },
    async onSubmit(values) {
      await (site
        ? api.patch(`/sites/${site.id}`, SiteSchema, { ...values, version })
        : api.post('/sites', SiteSchema, values));
      closeRecord();
    },
  });
  return (
    <FormBody form={form}>
      <TextInput label={t('common.name')} {...form.bindField('name')} />
      <TextInput label={t('records.timezone')} {...form.bindField('timezone')} />
      <NumberInput label={t('records.latitude')} isSignedDecimal {...form.bindField('lat')} />
      <NumberInput label={t('records.longitude')} isSignedDecimal {...form.bindField('lng')} />
    </FormBody>
  );
}
