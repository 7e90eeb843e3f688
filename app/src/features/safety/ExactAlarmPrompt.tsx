import type { Shift } from '@patrol/domain/schemas/shifts';
import { useAdapters } from '../../adapters/adapters.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { PermissionPrompt } from '../../ui/PermissionPrompt.tsx';
import { useWelfareStatus } from './use-welfare-status.ts';

/** The permission that the reminders of this shift need. */
export function ExactAlarmPrompt({ shift }: { shift: Shift }) {
  const t = useTranslate();
  const { reminders } = useAdapters();
  const hasReminders = useWelfareStatus(shift) !== null || shift.routePlan !== null;
  if (reminders === null || !hasReminders) return null;
  return (
    <PermissionPrompt
      permission={reminders.exactAlarmPermission}
      icon="alarm"
      reason={t('safety.reminders.permissionReason')}
      requestLabel={t('safety.reminders.allow')}
    />
  );
}
