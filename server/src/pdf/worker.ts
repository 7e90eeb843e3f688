import { fileURLToPath } from 'node:url';
import type { Language } from '@patrol/domain/locales/catalogues';
import type { Localiser } from '@patrol/domain/report-views/view';
import pdfmake from 'pdfmake';
import type { TDocumentDefinitions } from 'pdfmake/interfaces.js';
import { createLabelDocument } from '../features/labels/label-document.ts';
import { createEventDocument } from '../features/reports/event-document.ts';
import { createReportDocument } from '../features/reports/report-document.ts';
import { createShiftDocument } from '../features/reports/shift-document.ts';
import { createLocaliser } from '../localiser.ts';
import { fitsLayoutCache } from './layout-cache.ts';
import { breakLongWords } from './long-words.ts';
import { COLORS } from './theme.ts';

export interface PdfInputs {
  event: Parameters<typeof createEventDocument>[1];
  labels: Parameters<typeof createLabelDocument>[1];
  report: Parameters<typeof createReportDocument>[1];
  shift: Parameters<typeof createShiftDocument>[1];
}

export type PdfKind = keyof PdfInputs;

export interface PdfTask<Kind extends PdfKind> {
  kind: Kind;
  language: Language;
  input: PdfInputs[Kind];
}

const DOCUMENT_FACTORIES: {
  [Kind in PdfKind]: (localiser: Localiser, input: PdfInputs[Kind]) => TDocumentDefinitions;
} = {
  event: createEventDocument,
  labels: createLabelDocument,
  report: createReportDocument,
  shift: createShiftDocument,
};

function resolveFontPath(weight: string): string {
  return fileURLToPath(import.meta.resolve(`@expo-google-fonts/ibm-plex-sans/${weight}/IBMPlexSans_${weight}.ttf`));
}

const fontPaths = { normal: resolveFontPath('400Regular'), bold: resolveFontPath('600SemiBold') };
pdfmake.setFonts({ IBMPlexSans: fontPaths });
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((filePath) => Object.values(fontPaths).includes(filePath));

export default function runPdfTask<Kind extends PdfKind>({ kind, language, input }: PdfTask<Kind>): Promise<Buffer> {
  const definition = breakLongWords(DOCUMENT_FACTORIES[kind](createLocaliser(language), input));
  const defaultStyle = { font: 'IBMPlexSans', fontSize: 9, color: COLORS.text };
  const options = { fontLayoutCache: fitsLayoutCache(definition) };
  return pdfmake.createPdf({ pageSize: 'A4', language, defaultStyle, ...definition }, options).getBuffer();
}
