import { AccessChipListItemSchema, AccessChipSchema } from '@patrol/domain/schemas/access-chips';
import { useTranslate } from '../../i18n/use-translate.ts';
import { SelectFilter, SiteFilter } from '../../ui/inputs/Filters.tsx';
import { ListDetailScreen } from '../../ui/ListDetailScreen.tsx';
import { RecordList } from '../../ui/RecordList.tsx';
import { ACCESS_CHIPS } from '../records/collections.ts';
import { RecordCard } from '../records/RecordCard.tsx';
import { RecordLoader } from '../records/RecordLoader.tsx';
import { RecordToolbar } from '../records/RecordToolbar.tsx';
import { useRecordList } from '../records/use-record-list.ts';
import { AccessChipForm } from './AccessChipForm.tsx';
import { AccessStatusChip, useStatusOptions } from './AccessStatusChip.tsx';

function AccessChipList() {
  const t = useTranslate();
  const statusOptions = useStatusOptions();
  const { listProps, addRecord } = useRecordList(ACCESS_CHIPS, AccessChipListItemSchema);
  return (
    <RecordList
      {...listProps}
      columns={[
        { label: t('inventory.chip.code'), render: (chip) => chip.code },
        { label: t('inventory.chip.holder'), render: (chip) => chip.holderName ?? t('inventory.chip.noHolder') },
        { label: t('navigation.sites'), flex: 2, render: (chip) => chip.siteNames.join(', ') },
        { label: t('common.status'), render: (chip) => <AccessStatusChip status={chip.status} /> },
      ]}
      renderCard={({ code, holderName, siteNames, status }) => (
        <RecordCard
          title={code}
          details={[holderName ?? t('inventory.chip.noHolder'), siteNames.join(', ')]}
          trailing={<AccessStatusChip status={status} />}
        />
      )}
      toolbar={
        <RecordToolbar collection={ACCESS_CHIPS}>
          <SiteFilter />
          <SelectFilter name="status" label={t('common.status')} options={statusOptions} />
        </RecordToolbar>
      }
      empty={{
        icon: 'key-wireless',
        title: t('inventory.chip.empty'),
        hint: t('inventory.chip.emptyHint'),
        action: { label: t('inventory.chip.addFirst'), onPress: addRecord },
      }}
    />
  );
}

export function AccessChipsScreen() {
  const t = useTranslate();
  return (
    <ListDetailScreen
      basePath={ACCESS_CHIPS.basePath}
      listTitle={t('navigation.accessChips')}
      detailTitle={t('inventory.chip.title')}
      list={<AccessChipList />}
      renderDetail={(id) => (
        <RecordLoader collection={ACCESS_CHIPS} schema={AccessChipSchema} id={id}>
          {(chip) => <AccessChipForm chip={chip} />}
        </RecordLoader>
      )}
    />
  );
}
