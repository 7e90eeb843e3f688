import type { Language } from '@patrol/domain/locales/catalogues';
import { Piscina } from 'piscina';
import type { PdfInputs, PdfKind, PdfTask } from './worker.ts';

// Layout takes seconds of CPU time, so it runs outside the event loop. One thread bounds the server's memory.
const pool = new Piscina<PdfTask<PdfKind>, Uint8Array>({
  filename: new URL('worker.ts', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 30_000,
  resourceLimits: { maxOldGenerationSizeMb: 192, maxYoungGenerationSizeMb: 16 },
});

export async function renderPdf<Kind extends PdfKind>(
  kind: Kind,
  language: Language,
  input: PdfInputs[Kind],
): Promise<Buffer> {
  return Buffer.from(await pool.run({ kind, language, input }));
}
