import { ClientListItemSchema, ClientSchema } from '@patrol/domain/schemas/clients';
import { useTranslate } from '../../i18n/use-translate.ts';
import { ListDetailScreen } from '../../ui/ListDetailScreen.tsx';
import { RecordList } from '../../ui/RecordList.tsx';
import { Text } from '../../ui/Text.tsx';
import { CLIENTS } from '../records/collections.ts';
import { RecordCard } from '../records/RecordCard.tsx';
import { RecordLoader } from '../records/RecordLoader.tsx';
import { ArchivedFilter, RecordToolbar } from '../records/RecordToolbar.tsx';
import { useRecordList } from '../records/use-record-list.ts';
import { ClientForm } from './ClientForm.tsx';

function ClientList() {
  const t = useTranslate();
  const { listProps, addRecord } = useRecordList(CLIENTS, ClientListItemSchema);
  return (
    <RecordList
      {...listProps}
      columns={[
        { label: t('common.name'), flex: 2, render: (client) => client.name },
        { label: t('records.client.contactNote'), flex: 3, render: (client) => client.contactNote },
        { label: t('navigation.sites'), render: (client) => <Text variant="readout">{client.siteCount}</Text> },
      ]}
      renderCard={({ name, siteCount, contactNote }) => (
        <RecordCard title={name} details={[t('records.site.count', { count: siteCount }), contactNote]} />
      )}
      toolbar={
        <RecordToolbar collection={CLIENTS}>
          <ArchivedFilter />
        </RecordToolbar>
      }
      empty={{
        icon: 'briefcase-outline',
        title: t('records.client.empty'),
        hint: t('records.client.emptyHint'),
        action: { label: t('records.client.addFirst'), onPress: addRecord },
      }}
    />
  );
}

export function ClientsScreen() {
  const t = useTranslate();
  return (
    <ListDetailScreen
      basePath={CLIENTS.basePath}
      listTitle={t('navigation.clients')}
      detailTitle={t('common.client')}
      list={<ClientList />}
      renderDetail={(id) => (
        <RecordLoader collection={CLIENTS} schema={ClientSchema} id={id}>
          {(client) => <ClientForm client={client} />}
        </RecordLoader>
      )}
    />
  );
}
