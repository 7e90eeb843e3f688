import { formatTimeZone } from '@patrol/domain/locales/format';
import { SiteListItemSchema, SiteSchema } from '@patrol/domain/schemas/sites';
import { useTranslate } from '../../i18n/use-translate.ts';
import { ListDetailScreen } from '../../ui/ListDetailScreen.tsx';
import { RecordList } from '../../ui/RecordList.tsx';
import { EmptyState } from '../../ui/States.tsx';
import { Text } from '../../ui/Text.tsx';
import { useProfile } from '../auth/use-session.ts';
import { ImportButton } from '../imports/ImportButton.tsx';
import { SITES } from '../records/collections.ts';
import { RecordCard } from '../records/RecordCard.tsx';
import { RecordLoader } from '../records/RecordLoader.tsx';
import { ArchivedFilter, RecordToolbar } from '../records/RecordToolbar.tsx';
import { useRecordList } from '../records/use-record-list.ts';
import { SiteDetail } from './SiteDetail.tsx';
import { SiteForm } from './SiteForm.tsx';

function SiteList({ isAdmin }: { isAdmin: boolean }) {
  const t = useTranslate();
  const { listProps, addRecord } = useRecordList(SITES, SiteListItemSchema);
  return (
    <RecordList
      {...listProps}
      columns={[
        { label: t('common.name'), flex: 2, render: (site) => site.name },
        { label: t('common.client'), flex: 2, render: (site) => site.clientName },
        { label: t('navigation.checkpoints'), render: (site) => <Text variant="readout">{site.checkpointCount}</Text> },
        { label: t('navigation.routes'), render: (site) => <Text variant="readout">{site.routeCount}</Text> },
        { label: t('records.timezone'), flex: 1.5, render: (site) => formatTimeZone(site.timezone) },
      ]}
      renderCard={(site) => (
        <RecordCard
          title={site.name}
          details={[
            site.clientName,
            t('records.checkpoint.count', { count: site.checkpointCount }),
            t('records.route.count', { count: site.routeCount }),
          ]}
        />
      )}
      toolbar={
        <RecordToolbar collection={SITES} actions={isAdmin && <ImportButton collection="sites" />}>
          <ArchivedFilter />
        </RecordToolbar>
      }
      empty={{
        icon: 'office-building-outline',
        title: t('records.site.empty'),
        hint: t(isAdmin ? 'records.site.emptyHint' : 'records.site.unassignedHint'),
        action: isAdmin ? { label: t('records.site.addFirst'), onPress: addRecord } : undefined,
      }}
    />
  );
}

export function SitesScreen() {
  const t = useTranslate();
  const isAdmin = useProfile().user.role === 'admin';
  return (
    <ListDetailScreen
      basePath={SITES.basePath}
      listTitle={t('navigation.sites')}
      detailTitle={t('common.site')}
      list={<SiteList isAdmin={isAdmin} />}
      renderDetail={(id) => (
        <RecordLoader collection={SITES} schema={SiteSchema} id={id}>
          {(site) => {
            if (isAdmin) return <SiteForm site={site} />;
            return site ? (
              <SiteDetail site={site} />
            ) : (
              <EmptyState icon="lock-outline" title={t('navigation.noAccess')} />
            );
          }}
        </RecordLoader>
      )}
    />
  );
}
