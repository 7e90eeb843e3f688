import type { Shift } from '@patrol/domain/schemas/shifts';

export function ReportActions(_props: { shift: Shift }) {
  return null;
}
