import type { UrgentRecord } from '@patrol/domain/schemas/dashboard';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useAdapters } from '../../adapters/adapters.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useToast } from '../../ui/ToastProvider.tsx';

/**
 * Plays the sound and shows a notification for each record that the previous `records` lacked. The first list
 * signals nothing, so a reload is silent.
 */
export function useAlarmSignal(records: UrgentRecord[] | undefined, onOpenRecord: (record: UrgentRecord) => void) {
  const t = useTranslate();
  const showToast = useToast();
  const { alarmSignal } = useAdapters();
  const knownIdsRef = useRef<Set<string> | null>(null);

  const signalRecords = useEffectEvent((newRecords: UrgentRecord[]) => {
    alarmSignal.playSound().catch(() => showToast(t('dashboard.urgent.soundFailed'), 'danger'));
    for (const record of newRecords) {
      alarmSignal.desktopNotifications?.showNotification({
        id: record.id,
        title: t(`dashboard.attention.${record.reason}`),
        body: record.siteName,
        onPress: () => onOpenRecord(record),
      });
    }
  });

  useEffect(() => {
    if (records === undefined) return;
    const knownIds = knownIdsRef.current;
    // Acknowledged ids are forgotten, because a repeated SOS reopens its alert.
    knownIdsRef.current = new Set(records.map(({ id }) => id));
    const newRecords = knownIds === null ? [] : records.filter(({ id }) => !knownIds.has(id));
    if (newRecords.length > 0) signalRecords(newRecords);
  }, [records]);
}
