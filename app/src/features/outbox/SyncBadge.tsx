import { useTranslate } from '../../i18n/use-translate.ts';
import { Row } from '../../ui/Layout.tsx';
import { StatusChip } from '../../ui/StatusChip.tsx';
import { DELIVERY_APPEARANCES } from './appearances.ts';
import { useRejectedCount, useSyncStatus, useUnsentCount } from './use-outbox.ts';

/** The number of unsent and of rejected records, and whether the server is reachable. */
export function SyncBadge() {
  const t = useTranslate();
  const unsentCount = useUnsentCount();
  const rejectedCount = useRejectedCount();
  const { errorCode } = useSyncStatus();
  return (
    <Row wrap>
      {unsentCount > 0 && (
        <StatusChip {...DELIVERY_APPEARANCES.unsent} label={t('guard.sync.waiting', { count: unsentCount })} />
      )}
      {rejectedCount > 0 && (
        <StatusChip {...DELIVERY_APPEARANCES.rejected} label={t('guard.sync.rejected', { count: rejectedCount })} />
      )}
      {unsentCount + rejectedCount === 0 && (
        <StatusChip tone="success" icon="cloud-check-outline" label={t('guard.sync.allSent')} />
      )}
      {errorCode === 'network_error' && <StatusChip tone="muted" icon="signal-off" label={t('guard.sync.noSignal')} />}
    </Row>
  );
}
