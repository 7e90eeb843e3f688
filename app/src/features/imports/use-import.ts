import { MAX_IMPORT_BYTES } from '@patrol/domain/limits';
import {
  type ImportCollection,
  type ImportFailure,
  ImportFailureSchema,
  type ImportResult,
  ImportResultSchema,
} from '@patrol/domain/schemas/imports';
import { useState } from 'react';
import * as v from 'valibot';
import { useAdapters } from '../../adapters/adapters.ts';
import type { FileContent } from '../../adapters/files.ts';
import { LONG_REQUEST_TIMEOUT_MS } from '../../api/api-client.ts';
import { readJson } from '../../api/http-client.ts';
import { hasStatus } from '../../app-error.ts';
import { useApi } from '../../queries/use-queries.ts';
import { useAction } from '../../ui/use-action.ts';

type ImportState =
  | { type: 'idle' }
  | { type: 'rejected'; fileName: string; code: string; failure: ImportFailure | null }
  | { type: 'previewed'; file: FileContent; result: ImportResult }
  | { type: 'imported'; result: ImportResult };

// Windows and Android each have their own types for a CSV file.
const MIME_TYPES = [
  'text/*',
  'text/csv',
  'application/csv',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

export function useImport(collection: ImportCollection, siteId: string | undefined) {
  const api = useApi();
  const { files } = useAdapters();
  const [state, setState] = useState<ImportState>({ type: 'idle' });

  async function sendFile(file: FileContent, { dryRun }: { dryRun: boolean }): Promise<void> {
    const request = {
      path: `/imports/${collection}`,
      query: { siteId, dryRun },
      file,
      timeoutMs: LONG_REQUEST_TIMEOUT_MS,
    };
    try {
      const result = await api.sendRequest({ method: 'POST', ...request }, readJson(ImportResultSchema));
      setState(dryRun ? { type: 'previewed', file, result } : { type: 'imported', result });
    } catch (error) {
      // After any other failure the preview stays, and sending the file again cannot duplicate a record.
      if (!hasStatus(error, 422)) throw error;
      const failure = v.is(ImportFailureSchema, error.body) ? error.body : null;
      setState({ type: 'rejected', fileName: file.name, code: error.code, failure });
    }
  }

  const [chooseFile, isChecking] = useAction(async () => {
    const pickedFile = await files.pickFile(MIME_TYPES);
    if (pickedFile === null) return;
    const { name, sizeBytes } = pickedFile;
    if (sizeBytes > MAX_IMPORT_BYTES) {
      setState({ type: 'rejected', fileName: name, code: 'import_too_large', failure: null });
      return;
    }
    await sendFile(
      { name, mimeType: 'application/octet-stream', bytes: await pickedFile.readBytes() },
      { dryRun: true },
    );
  });
  const [importFile, isImporting] = useAction((file: FileContent) => sendFile(file, { dryRun: false }));

  return { state, chooseFile, isChecking, importFile, isImporting, discardFile: () => setState({ type: 'idle' }) };
}
