import { isDeepStrictEqual } from 'node:util';
import { addPassesToProgress, EMPTY_PROGRESS, evaluatePasses } from '@patrol/domain/rules/progress';
import type { Write } from '../../database/write.ts';
import { getShift } from './queries.ts';
import { updateShiftState } from './state.ts';

/** Evaluates all passes of a locked shift again. Call it after the shift's times or route changed. */
export async function recomputeProgress(write: Write, shiftId: string): Promise<void> {
  const { transaction, orgId } = write;
  const shift = await getShift(write, shiftId);
  const storedPasses = await transaction
    .selectFrom('passes')
    .select(['id', 'checkpointId', 'scannedAt', 'roundIndex', 'state', 'flags'])
    .where('orgId', '=', orgId)
    .where('shiftId', '=', shiftId)
    .execute();

  const passes = evaluatePasses(shift, storedPasses);
  const changedPasses = passes.filter((pass, index) => !isDeepStrictEqual(pass, storedPasses[index]));
  for (const { id, roundIndex, state, flags } of changedPasses) {
    await transaction
      .updateTable('passes')
      .set({ roundIndex, state, flags })
      .where('orgId', '=', orgId)
      .where('id', '=', id)
      .execute();
  }
  await updateShiftState(write, shift, addPassesToProgress(shift, EMPTY_PROGRESS, passes));
}
