import { planReminders } from '@patrol/domain/rules/reminders';
import { useEffect } from 'react';
import { useAdapters } from '../../adapters/adapters.ts';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { outboxTable } from '../../sync/outbox.ts';
import { useToast } from '../../ui/ToastProvider.tsx';
import { useIsForeground } from '../../ui/use-is-foreground.ts';
import { useCacheSection, useLocalRows } from '../outbox/use-guard-client.ts';
import { addLocalProgress } from '../patrol/local-shifts.ts';
import { useActiveShift } from '../patrol/use-local-shifts.ts';
import { useWelfareStatus } from './use-welfare-status.ts';

/** Synchronises the phone's local notifications with the active shift. */
export function ReminderScheduler() {
  const t = useTranslate();
  const { formatTime } = useFormatter();
  const showToast = useToast();
  const { reminders, clock } = useAdapters();
  const shift = useActiveShift();
  const passes = useCacheSection('passes');
  const entries = useLocalRows(outboxTable);
  const welfareDueAt = useWelfareStatus(shift)?.dueAt ?? null;
  // Repeats the effect when the guard returns from allowing exact alarms in the system settings.
  const isForeground = useIsForeground();

  useEffect(() => {
    if (reminders === null) return;
    if (shift === undefined) return void reminders.cancelReminders();
    const plan = planReminders(addLocalProgress(shift, passes, entries), welfareDueAt, clock.getNow());
    const nextReminders = plan.map(({ type, at, dueAt, roundNumber = 0 }) => ({
      shiftId: shift.id,
      at,
      title: t(`safety.reminders.title.${type}`, { number: roundNumber }),
      body: t(`safety.reminders.body.${type}`, { time: formatTime(dueAt, shift.timezone) }),
    }));
    reminders
      .replaceReminders(nextReminders, t('safety.reminders.channel'))
      .catch(() => showToast(t('safety.reminders.failed'), 'warning'));
  }, [reminders, clock, shift, passes, entries, welfareDueAt, isForeground, t, formatTime, showToast]);

  return null;
}
