import type { Shift } from '@patrol/domain/schemas/shifts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useScreenTitle } from '../../ui/Screen.tsx';
import { EmptyState } from '../../ui/States.tsx';
import { useActiveShift } from './use-local-shifts.ts';

/** The frame of a guard screen that needs a running shift. `children` returns a ScreenBody. */
export function ActiveShiftGate({ title, children }: { title: string; children(shift: Shift): ReactNode }) {
  const t = useTranslate();
  const shift = useActiveShift();
  useScreenTitle(title);
  if (shift !== undefined) return children(shift);
  return (
    <EmptyState
      icon="shield-off-outline"
      title={t('guard.home.notOnDuty')}
      action={{ label: t('guard.home.showShifts'), onPress: () => router.dismissTo('/guard') }}
    />
  );
}
