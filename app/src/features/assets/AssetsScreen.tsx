import { AssetListItemSchema, AssetSchema } from '@patrol/domain/schemas/assets';
import { useTranslate } from '../../i18n/use-translate.ts';
import { SiteFilter } from '../../ui/inputs/Filters.tsx';
import { ListDetailScreen } from '../../ui/ListDetailScreen.tsx';
import { RecordList } from '../../ui/RecordList.tsx';
import { ASSETS } from '../records/collections.ts';
import { RecordCard } from '../records/RecordCard.tsx';
import { RecordLoader } from '../records/RecordLoader.tsx';
import { ArchivedFilter, RecordToolbar } from '../records/RecordToolbar.tsx';
import { useRecordList } from '../records/use-record-list.ts';
import { AssetForm } from './AssetForm.tsx';

function AssetList() {
  const t = useTranslate();
  const { listProps, addRecord } = useRecordList(ASSETS, AssetListItemSchema);
  return (
    <RecordList
      {...listProps}
      columns={[
        { label: t('common.name'), render: (asset) => asset.name },
        { label: t('common.site'), render: (asset) => asset.siteName },
        { label: t('inventory.asset.serial'), render: (asset) => asset.serial },
        { label: t('inventory.asset.condition'), render: (asset) => asset.condition },
      ]}
      renderCard={({ name, siteName, serial, condition }) => (
        <RecordCard title={name} details={[siteName, serial, condition]} />
      )}
      toolbar={
        <RecordToolbar collection={ASSETS}>
          <SiteFilter />
          <ArchivedFilter />
        </RecordToolbar>
      }
      empty={{
        icon: 'toolbox-outline',
        title: t('inventory.asset.empty'),
        hint: t('inventory.asset.emptyHint'),
        action: { label: t('inventory.asset.addFirst'), onPress: addRecord },
      }}
    />
  );
}

export function AssetsScreen() {
  const t = useTranslate();
  return (
    <ListDetailScreen
      basePath={ASSETS.basePath}
      listTitle={t('navigation.assets')}
      detailTitle={t('inventory.asset.title')}
      list={<AssetList />}
      renderDetail={(id) => (
        <RecordLoader collection={ASSETS} schema={AssetSchema} id={id}>
          {(asset) => <AssetForm asset={asset} />}
        </RecordLoader>
      )}
    />
  );
}
