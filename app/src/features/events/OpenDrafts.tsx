import type { Shift } from '@patrol/domain/schemas/shifts';

export function useOpenDraftCount(_shift: Shift): number {
  return 0;
}

export function OpenDrafts(_props: { shift: Shift }) {
  return null;
}
