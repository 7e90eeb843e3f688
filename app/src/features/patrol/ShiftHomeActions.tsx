import type { Shift } from '@patrol/domain/schemas/shifts';
import { router } from 'expo-router';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button, type ButtonProps } from '../../ui/Button.tsx';
import { useNow } from '../../ui/use-now.ts';
import { ReportButton, ReportShortcutRow } from '../events/ReportActions.tsx';
import { StartShiftButton } from './StartShiftButton.tsx';

interface ShiftActions {
  primaryAction: ButtonProps | null;
  secondaryAction: ButtonProps | null;
}

/** Scanning is the primary action of an active shift until its planned end, and End after that. */
function useShiftActions(shift: Shift): ShiftActions {
  const t = useTranslate();
  const now = useNow();
  const scanAction: ButtonProps | null = shift.routePlan && {
    icon: 'line-scan',
    label: t('guard.home.scanCheckpoints'),
    onPress: () => router.navigate('/guard/route-run'),
  };
  const endAction: ButtonProps = {
    icon: 'flag-checkered',
    label: t('guard.end.title'),
    onPress: () => router.navigate('/guard/end-shift'),
  };
  return now < shift.plannedEnd
    ? { primaryAction: scanAction, secondaryAction: endAction }
    : { primaryAction: endAction, secondaryAction: scanAction };
}

export function PrimaryShiftAction({ shift }: { shift: Shift }) {
  const { primaryAction } = useShiftActions(shift);
  // The key keeps the late start dialog of a shift that is cancelled meanwhile from starting the next shift.
  if (shift.status !== 'active') return <StartShiftButton key={shift.id} shift={shift} />;
  if (primaryAction === null) return <ReportButton />;
  return (
    <ReportShortcutRow>
      <Button variant="primary" isLarge {...primaryAction} />
    </ReportShortcutRow>
  );
}

export function SecondaryShiftAction({ shift }: { shift: Shift }) {
  const { secondaryAction } = useShiftActions(shift);
  return secondaryAction && <Button {...secondaryAction} />;
}
