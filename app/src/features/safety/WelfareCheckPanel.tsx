import type { Shift } from '@patrol/domain/schemas/shifts';

export function WelfareCheckPanel(_props: { shift: Shift }) {
  return null;
}
