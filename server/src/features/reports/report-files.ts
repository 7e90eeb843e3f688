import type { Language } from '@patrol/domain/locales/catalogues';
import type { Report, ReportType } from '@patrol/domain/schemas/reports';
import type { Caller } from '../../access/caller.ts';
import type { ServerContext } from '../../context.ts';
import { createCsvEncoder } from '../../csv-columns.ts';
import { loadPhotos } from '../../pdf/load-photos.ts';
import { renderPdf } from '../../pdf/render.ts';
import type { WriteChunk } from '../../temporary-file.ts';
import { getCsvColumns } from './report-csv.ts';
import { computeReport, type ReportRequest } from './service.ts';

/** Writes the report with all its rows. They come first, because the totals are known only after the last one. */
export async function writeReportJson(
  context: ServerContext,
  caller: Caller,
  request: ReportRequest,
  writeChunk: WriteChunk,
): Promise<void> {
  const stringifyWithoutBrackets = (value: object) => JSON.stringify(value).slice(1, -1);
  let separator = '';
  await writeChunk(Buffer.from('{"rows":['));
  const report = await computeReport(context, caller, request, async (rows) => {
    await writeChunk(Buffer.from(separator + stringifyWithoutBrackets(rows)));
    separator = ',';
  });
  await writeChunk(Buffer.from(`],${stringifyWithoutBrackets({ ...report, rows: undefined })}}`));
}

/** Writes all rows, and returns the report that they belong to. */
export async function writeReportCsv<Type extends ReportType>(
  context: ServerContext,
  caller: Caller,
  request: ReportRequest<Type> & { language: Language },
  writeChunk: WriteChunk,
): Promise<Report> {
  const columns = getCsvColumns(request.type, request.includeGuardNames);
  const { header, encodeRows } = createCsvEncoder(columns, request.language);
  await writeChunk(header);
  return computeReport(context, caller, request, (rows) => writeChunk(encodeRows(rows)));
}

export async function renderReportPdf(
  context: ServerContext,
  report: Report,
  language: Language,
  verificationUrl: string | null = null,
): Promise<Buffer> {
  const events = report.type === 'incidents' ? report.rows : [];
  const photos = await loadPhotos(context.mediaStorage, events, 'small');
  return renderPdf('report', language, { report, photos, verificationUrl });
}
