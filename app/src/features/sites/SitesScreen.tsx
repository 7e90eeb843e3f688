import { SiteSchema } from '@patrol/domain/schemas/sites';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useApiQuery, usePagedQuery } from '../../queries/use-queries.ts';
import { Button } from '../../ui/Button.tsx';
import { SearchInput } from '../../ui/inputs/SearchInput.tsx';
import { ListDetailScreen, NEW_RECORD_ID, useRecordNavigation } from '../../ui/ListDetailScreen.tsx';
import { RecordList } from '../../ui/RecordList.tsx';
import { QueryView } from '../../ui/States.tsx';
import { useUrlFilters } from '../../ui/use-url-filters.ts';
import { SiteForm } from './SiteForm.tsx';

function SiteList() {
  const t = useTranslate();
  const { selectedId, openRecord } = useRecordNavigation('/sites');
  const { filters, isFiltered, setFilters } = useUrlFilters('search');
  const addSite = () => openRecord(NEW_RECORD_ID);
  return (
    <RecordList
      query={usePagedQuery('/sites', SiteSchema, filters)}
      columns={[
        { label: t('common.name'), render: (site) => site.name },
        { label: t('records.timezone'), render: (site) => site.timezone },
      ]}
      toolbar={
        <>
          <SearchInput value={filters.search} onChange={(search) => setFilters({ search })} />
          <Button variant="primary" icon="plus" label={t('common.add')} onPress={addSite} />
        </>
      }
      empty={{
        icon: 'office-building-outline',
        title: t('records.noSites'),
        action: { label: t('records.addFirstSite'), onPress: addSite },
      }}
      isFiltered={isFiltered}
      selectedId={selectedId}
      onPressItem={({ id }) => openRecord(id)}
    />
  );
}

function SiteDetail({ id }: { id: string }) {
  return <QueryView query={useApiQuery(`/sites/${id}`, SiteSchema)}>{(site) => <SiteForm site={site} />}</QueryView>;
}

export function SitesScreen() {
  const t = useTranslate();
  return (
    <ListDetailScreen
      basePath="/sites"
      listTitle={t('navigation.sites')}
      detailTitle={t('common.site')}
      list={<SiteList />}
      renderDetail={(id) => (id === NEW_RECORD_ID ? <SiteForm /> : <SiteDetail id={id} />)}
    />
  );
}
