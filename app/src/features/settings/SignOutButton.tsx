import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { type Confirmation, useConfirm } from '../../ui/ConfirmProvider.tsx';
import { useAction } from '../../ui/use-action.ts';
import { useSessionManager } from '../auth/use-session.ts';
import { useUnsentCount } from '../outbox/use-outbox.ts';
import { useActiveShift } from '../patrol/use-local-shifts.ts';

/** Null if signing out delays no record and interrupts no shift. */
function useSignOutConfirmation(): Confirmation | null {
  const t = useTranslate();
  const unsentCount = useUnsentCount();
  const isOnDuty = useActiveShift() !== undefined;
  const warnings: string[] = [];
  if (unsentCount > 0) warnings.push(t('guard.signOut.unsentMessage'));
  if (isOnDuty) warnings.push(t('guard.signOut.onDutyMessage'));
  if (warnings.length === 0) return null;
  return {
    title: unsentCount > 0 ? t('guard.signOut.unsentTitle', { count: unsentCount }) : t('guard.signOut.onDutyTitle'),
    message: warnings.join('\n\n'),
    confirmLabel: t('guard.signOut.confirm'),
    isDestructive: true,
  };
}

export function SignOutButton() {
  const t = useTranslate();
  const requestConfirmation = useConfirm();
  const sessionManager = useSessionManager();
  const confirmation = useSignOutConfirmation();
  const [signOut, isBusy] = useAction(async () => {
    if (confirmation === null || (await requestConfirmation(confirmation))) await sessionManager.signOut();
  });
  return <Button icon="logout" label={t('auth.signOut')} isBusy={isBusy} onPress={signOut} />;
}
