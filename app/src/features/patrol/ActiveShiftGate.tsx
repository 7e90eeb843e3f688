import type { Shift } from '@patrol/domain/schemas/shifts';
import type { ReactNode } from 'react';
import { useScreenTitle } from '../../ui/Screen.tsx';
import { useLastDefined } from '../../use-last-defined.ts';
import { NotOnDutyState } from './NotOnDutyState.tsx';
import { useActiveShift, useLocalShifts } from './use-local-shifts.ts';

interface ActiveShiftGateProps {
  title: string;
  /** Keeps the children if the shift ends, so that the form loses no text. */
  hasOpenForm?: boolean;
  /** Returns a ScreenBody. */
  children(shift: Shift): ReactNode;
}

/** The frame of a guard screen that needs a running shift. */
export function ActiveShiftGate({ title, hasOpenForm, children }: ActiveShiftGateProps) {
  const activeShift = useActiveShift();
  const lastActiveShift = useLastDefined(activeShift);
  const formShift = useLocalShifts().find(({ id }) => id === lastActiveShift?.id);
  const shift = hasOpenForm ? formShift : activeShift;
  useScreenTitle(title);
  return shift === undefined ? <NotOnDutyState /> : children(shift);
}
