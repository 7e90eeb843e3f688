import { hasCoordinates } from '@patrol/domain/rules/distance';
import {
  type CheckpointListItem,
  CheckpointListItemSchema,
  CheckpointSchema,
} from '@patrol/domain/schemas/checkpoints';
import { useTranslate } from '../../i18n/use-translate.ts';
import { SiteFilter } from '../../ui/inputs/Filters.tsx';
import { Row } from '../../ui/Layout.tsx';
import { ListDetailScreen } from '../../ui/ListDetailScreen.tsx';
import { RecordList } from '../../ui/RecordList.tsx';
import { StatusChip } from '../../ui/StatusChip.tsx';
import { ImportButton } from '../imports/ImportButton.tsx';
import { CHECKPOINTS } from '../records/collections.ts';
import { RecordCard } from '../records/RecordCard.tsx';
import { RecordLoader } from '../records/RecordLoader.tsx';
import { ArchivedFilter, RecordToolbar } from '../records/RecordToolbar.tsx';
import { useRecordFilters, useRecordList } from '../records/use-record-list.ts';
import { PrintLabelsButton } from '../sites/PrintLabelsButton.tsx';
import { CheckpointForm } from './CheckpointForm.tsx';

function TagChips({ checkpoint }: { checkpoint: CheckpointListItem }) {
  const t = useTranslate();
  return (
    <Row gap="xs">
      {checkpoint.nfcUid !== null && <StatusChip icon="nfc" tone="muted" label={t('records.checkpoint.nfc')} />}
      {checkpoint.qrValue !== null && <StatusChip icon="qrcode" tone="muted" label={t('records.checkpoint.qr')} />}
    </Row>
  );
}

function CheckpointList() {
  const t = useTranslate();
  const { listProps, addRecord } = useRecordList(CHECKPOINTS, CheckpointListItemSchema);
  const { siteId } = useRecordFilters().filters;
  const describeGeofence = (checkpoint: CheckpointListItem) =>
    hasCoordinates(checkpoint)
      ? t('records.checkpoint.within', { metres: checkpoint.toleranceM })
      : t('records.checkpoint.noPosition');
  return (
    <RecordList
      {...listProps}
      columns={[
        { label: t('common.name'), flex: 1.5, render: (checkpoint) => checkpoint.name },
        { label: t('common.site'), flex: 1.5, render: (checkpoint) => checkpoint.siteName },
        { label: t('records.position.title'), render: describeGeofence },
        {
          label: t('records.checkpoint.tags'),
          flex: 1.5,
          render: (checkpoint) => <TagChips checkpoint={checkpoint} />,
        },
      ]}
      renderCard={(checkpoint) => (
        <RecordCard
          title={checkpoint.name}
          details={[checkpoint.siteName, describeGeofence(checkpoint)]}
          trailing={<TagChips checkpoint={checkpoint} />}
        />
      )}
      toolbar={
        <RecordToolbar
          collection={CHECKPOINTS}
          actions={
            <>
              {siteId !== undefined && <PrintLabelsButton siteId={siteId} />}
              <ImportButton collection="checkpoints" />
            </>
          }
        >
          <SiteFilter />
          <ArchivedFilter />
        </RecordToolbar>
      }
      empty={{
        icon: 'map-marker-outline',
        title: t('records.checkpoint.empty'),
        hint: t('records.checkpoint.emptyHint'),
        action: { label: t('records.checkpoint.addFirst'), onPress: addRecord },
      }}
    />
  );
}

export function CheckpointsScreen() {
  const t = useTranslate();
  return (
    <ListDetailScreen
      basePath={CHECKPOINTS.basePath}
      listTitle={t('navigation.checkpoints')}
      detailTitle={t('common.checkpoint')}
      list={<CheckpointList />}
      renderDetail={(id) => (
        <RecordLoader collection={CHECKPOINTS} schema={CheckpointSchema} id={id}>
          {(checkpoint) => <CheckpointForm checkpoint={checkpoint} />}
        </RecordLoader>
      )}
    />
  );
}
