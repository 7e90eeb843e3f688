import type { ImportCollection, ImportResult, PreviewRow } from '@patrol/domain/schemas/imports';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { Banner } from '../../ui/Banner.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { MetricTiles } from '../../ui/MetricTiles.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { type StatusAppearance, StatusChip } from '../../ui/StatusChip.tsx';
import { Text } from '../../ui/Text.tsx';
import { TruncationNote } from './TruncationNote.tsx';

const ACTION_APPEARANCES: Record<PreviewRow['action'], StatusAppearance> = {
  create: { icon: 'plus', tone: 'success' },
  change: { icon: 'pencil-outline', tone: 'info' },
  keep: { icon: 'equal', tone: 'muted' },
};

export function countRowsByAction({ createdCount, updatedCount, unchangedCount }: ImportResult) {
  return { create: createdCount, change: updatedCount - unchangedCount, keep: unchangedCount };
}

function PreviewListRow({ row, action, title, detail, changedColumns }: PreviewRow) {
  const t = useTranslate();
  return (
    <ListRow
      title={title}
      subtitle={`${t('imports.row', { row })} · ${detail}`}
      trailing={<StatusChip {...ACTION_APPEARANCES[action]} label={t(`imports.action.${action}`)} />}
    >
      {changedColumns.length > 0 && (
        <Text variant="captionStrong" color="info">
          {t('imports.changedColumns', { columns: changedColumns.join(', ') })}
        </Text>
      )}
    </ListRow>
  );
}

export function ImportPreview({ collection, result }: { collection: ImportCollection; result: ImportResult }) {
  const t = useTranslate();
  const { formatNumber } = useFormatter();
  const { preview, ignoredColumns, sheetName } = result;
  const counts = countRowsByAction(result);
  const totalCount = result.createdCount + result.updatedCount;
  return (
    <>
      <Text color="muted">{t(counts.keep === totalCount ? 'imports.nothingToImport' : 'imports.previewHint')}</Text>
      <MetricTiles
        metrics={(['create', 'change', 'keep'] as const).map((action) => ({
          label: t(`imports.action.${action}`),
          value: formatNumber(counts[action]),
        }))}
      />
      {sheetName !== null && <Banner tone="info" message={t('imports.sheetNotice', { sheetName })} />}
      {ignoredColumns.length > 0 && (
        <Banner tone="warning" message={t('imports.ignoredColumns', { columns: ignoredColumns.join(', ') })} />
      )}
      {collection === 'users' && counts.create > 0 && (
        <Banner tone="info" icon="email-outline" message={t('imports.invitationNotice', { count: counts.create })} />
      )}
      <Panel
        isFlush
        title={t('imports.preview')}
        action={<TruncationNote shownCount={preview.length} totalCount={totalCount} />}
      >
        {preview.map((previewRow) => (
          <PreviewListRow key={previewRow.row} {...previewRow} />
        ))}
      </Panel>
    </>
  );
}
