import type { Write } from '../../database/write.ts';

export async function resolveShiftAlerts(_write: Write, _shiftId: string): Promise<void> {}
