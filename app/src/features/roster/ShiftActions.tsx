import type { ShiftDetail } from '@patrol/domain/schemas/shifts';

export function ShiftActions(_props: { shift: ShiftDetail }) {
  return null;
}
