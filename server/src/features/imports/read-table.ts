import type { ErrorCode } from '@patrol/domain/schemas/errors';
import { ApiError, getEnglishMessage } from '../../http/api-error.ts';
import { createWorkerPool } from '../../worker-pool.ts';
import type { ImportFile, Table } from './worker.ts';

const PARSE_TIMEOUT_MS = 60_000;

// Parsing takes up to seconds of CPU time, and a small workbook can describe billions of cells.
const pool = createWorkerPool<ImportFile, Table | ErrorCode>({
  workerUrl: new URL('worker.ts', import.meta.url),
  idleTimeoutMs: 120_000,
  maxHeapMb: 256,
});

export async function readTable(file: ImportFile): Promise<Table> {
  const signal = AbortSignal.timeout(PARSE_TIMEOUT_MS);
  const result = await pool.run(file, { signal }).catch((error: NodeJS.ErrnoException): ErrorCode => {
    if (signal.aborted || error.code === 'ERR_WORKER_OUT_OF_MEMORY') return 'import_too_large';
    throw new ApiError('import_unreadable', `the body is neither CSV nor XLSX: ${error.message}`);
  });
  if (typeof result === 'string') throw new ApiError(result, getEnglishMessage(result));
  return result;
}
