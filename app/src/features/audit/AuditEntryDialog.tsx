import { describeAuditChanges, describeAuditEntry } from '@patrol/domain/locales/describe-audit';
import type { AuditEntity, AuditEntry } from '@patrol/domain/schemas/audit';
import { router } from 'expo-router';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { Dialog } from '../../ui/Dialog.tsx';
import { Column } from '../../ui/Layout.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { Text } from '../../ui/Text.tsx';
import { ASSETS } from '../records/collections.ts';
import { useAuditFilters } from './use-audit-filters.ts';

const LIST_PATHS: Partial<Record<AuditEntity, string>> = {
  accessChip: '/access-chips',
  alert: '/alerts',
  asset: ASSETS.basePath,
  checkpoint: '/checkpoints',
  client: '/clients',
  device: '/devices',
  event: '/events',
  reportShare: '/shared-reports',
  route: '/routes',
  shift: '/shifts',
  site: '/sites',
  task: '/tasks',
  user: '/users',
};

/** A record without a page of its own is shown on the page of its shift. */
function getRecordPath({ action, entity, entityId, record }: AuditEntry): string | null {
  if (record === null || action === 'delete' || action === 'erase') return null;
  if (LIST_PATHS[entity] !== undefined) return `${LIST_PATHS[entity]}/${entityId}`;
  return record.shiftId === undefined ? null : `/shifts/${record.shiftId}`;
}

export function AuditEntryDialog({ entry, onClose }: { entry: AuditEntry; onClose(): void }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const { setFilters } = useAuditFilters();
  const recordPath = getRecordPath(entry);

  function showHistory() {
    onClose();
    setFilters({ entity: entry.entity, entityId: entry.entityId, userId: null, action: null, from: null, to: null });
  }

  function openRecord(path: string) {
    onClose();
    router.push(path);
  }

  return (
    <Dialog
      title={formatter.formatDateTime(entry.at)}
      onClose={onClose}
      actions={
        <>
          <Button icon="history" label={t('audit.showHistory')} onPress={showHistory} />
          {recordPath !== null && (
            <Button variant="primary" label={t('audit.openRecord')} onPress={() => openRecord(recordPath)} />
          )}
        </>
      }
    >
      <Text>{describeAuditEntry(t, formatter, entry)}</Text>
      {describeAuditChanges(t, formatter, entry).map(({ label, from, to }) => (
        <Panel key={label} title={label}>
          <Column gap="xs">
            <DetailRow label={t('audit.before')}>{from}</DetailRow>
            <DetailRow label={t('audit.after')}>{to}</DetailRow>
          </Column>
        </Panel>
      ))}
    </Dialog>
  );
}
