import type { roster as english } from '../en/roster.ts';

export const roster: typeof english = {
  errors: {
    shift_end_before_start: 'Das Ende muss nach dem Beginn liegen.',
    shift_too_long: 'Eine Schicht dauert höchstens 16 Stunden.',
    shift_overlap: 'Diese Wachperson hat zu der Zeit eine andere Schicht.',
    not_an_active_guard: 'Wählen Sie eine aktive Wachperson.',
  },
};
