import type { Language } from '@patrol/domain/locales/catalogues';
import { createWorkerPool } from '../worker-pool.ts';
import type { PdfInputs, PdfKind, PdfTask } from './worker.ts';

// Layout takes seconds of CPU time, so it runs outside the event loop.
const pool = createWorkerPool<PdfTask<PdfKind>, Uint8Array>({
  workerUrl: new URL('worker.ts', import.meta.url),
  // After a long document the thread holds about 170 MB until it ends. Starting it again takes half a second.
  idleTimeoutMs: 5000,
  maxHeapMb: 192,
});

export async function renderPdf<Kind extends PdfKind>(
  kind: Kind,
  language: Language,
  input: PdfInputs[Kind],
): Promise<Buffer> {
  return Buffer.from(await pool.run({ kind, language, input }));
}
