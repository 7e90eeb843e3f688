import type { Shift } from '@patrol/domain/schemas/shifts';
import type { ReactNode } from 'react';
import { useScreenTitle } from '../../ui/Screen.tsx';
import { NotOnDutyState } from './NotOnDutyState.tsx';
import { useActiveShift } from './use-local-shifts.ts';

/** The frame of a guard screen that needs a running shift. `children` returns a ScreenBody. */
export function ActiveShiftGate({ title, children }: { title: string; children(shift: Shift): ReactNode }) {
  const shift = useActiveShift();
  useScreenTitle(title);
  return shift === undefined ? <NotOnDutyState /> : children(shift);
}
