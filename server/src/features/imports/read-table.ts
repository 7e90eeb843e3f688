import type { ErrorCode } from '@patrol/domain/schemas/errors';
import { Piscina } from 'piscina';
import { ApiError } from '../../http/api-error.ts';
import { getTranslator } from '../../translator.ts';
import type { ImportFile, Table } from './worker.ts';

const PARSE_TIMEOUT_MS = 60_000;

// Parsing takes up to seconds of CPU time, and a small workbook can describe billions of cells.
const pool = new Piscina<ImportFile, Table | ErrorCode>({
  filename: new URL('worker.ts', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 120_000,
  resourceLimits: { maxOldGenerationSizeMb: 256, maxYoungGenerationSizeMb: 16 },
});

export async function readTable(file: ImportFile): Promise<Table> {
  const signal = AbortSignal.timeout(PARSE_TIMEOUT_MS);
  const result = await pool.run(file, { signal }).catch((error: NodeJS.ErrnoException): ErrorCode => {
    if (signal.aborted || error.code === 'ERR_WORKER_OUT_OF_MEMORY') return 'import_too_large';
    throw new ApiError('import_unreadable', `the body is neither CSV nor XLSX: ${error.message}`);
  });
  if (typeof result === 'string') throw new ApiError(result, getTranslator('en')(`errors.${result}`));
  return result;
}
