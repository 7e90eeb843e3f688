import type { Shift } from '@patrol/domain/schemas/shifts';

export function SiteBriefing(_props: { shift: Shift }) {
  return null;
}
