import { type Client, ClientInputSchema } from '@patrol/domain/schemas/clients';
import { SiteSchema } from '@patrol/domain/schemas/sites';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useAllItems } from '../../queries/use-queries.ts';
import { LinkRow } from '../../ui/forms/LinkRow.tsx';
import { TextInput } from '../../ui/inputs/TextInput.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { CLIENTS } from '../records/collections.ts';
import { RecordFormBody } from '../records/RecordFormBody.tsx';
import { useRecordForm } from '../records/use-record-form.ts';

function ClientSites({ clientId }: { clientId: string }) {
  const t = useTranslate();
  const { data: sites = [] } = useAllItems('/sites', SiteSchema, { clientId });
  if (sites.length === 0) return null;
  return (
    <Panel title={t('navigation.sites')} isFlush>
      {sites.map(({ id, name }) => (
        <LinkRow key={id} icon="office-building-outline" title={name} url={`/sites/${id}`} />
      ))}
    </Panel>
  );
}

export function ClientForm({ client }: { client: Client | undefined }) {
  const t = useTranslate();
  const form = useRecordForm({
    collection: CLIENTS,
    schema: ClientInputSchema,
    record: client,
    newValues: { name: '', contactNote: '' },
  });
  return (
    <RecordFormBody form={form} recordName={client?.name}>
      <TextInput label={t('common.name')} {...form.bindField('name')} />
      <TextInput
        label={t('records.client.contactNote')}
        hint={t('records.client.contactNoteHint')}
        multiline
        {...form.bindField('contactNote')}
      />
      {client && <ClientSites clientId={client.id} />}
    </RecordFormBody>
  );
}
