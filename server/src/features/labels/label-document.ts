import type { Localiser } from '@patrol/domain/report-views/view';
import type { TableCell, TDocumentDefinitions } from 'pdfmake/interfaces.js';
import { splitIntoChunks } from '../../chunks.ts';
import { createPaddedLayout } from '../../pdf/blocks.ts';
import { drawQrCode } from '../../pdf/qr-code.ts';
import { COLORS, PAGE_WIDTH } from '../../pdf/theme.ts';

interface Label {
  name: string;
  qrValue: string;
}

interface LabelDocumentInput {
  siteName: string;
  labels: Label[];
}

const COLUMN_COUNT = 3;
const SHEET_MARGIN = 24;
const LABEL_PADDING = 12;
const LABEL_WIDTH = (PAGE_WIDTH - 2 * SHEET_MARGIN) / COLUMN_COUNT - 2 * LABEL_PADDING - 1;
const LABEL_HEIGHT = 168;
const QR_CODE_WIDTH = 132;
const CUTTING_LINE = { dash: { length: 3 } };

function drawLabel(siteName: string, { name, qrValue }: Label): TableCell {
  return {
    alignment: 'center',
    stack: [
      drawQrCode(qrValue, QR_CODE_WIDTH),
      { text: name, bold: true, fontSize: name.length > 24 ? 9 : 12 },
      { text: siteName, color: COLORS.muted, fontSize: 8 },
    ],
  };
}

/** Twelve labels on a page, with lines to cut along. */
export function createLabelDocument({ t }: Localiser, { siteName, labels }: LabelDocumentInput): TDocumentDefinitions {
  const cells = labels.map((label) => drawLabel(siteName, label));
  // pdfmake requires the last row to be as long as the others.
  while (cells.length % COLUMN_COUNT !== 0) cells.push('');
  const body = splitIntoChunks(cells, COLUMN_COUNT);
  return {
    info: { title: `${t('reports.pdf.labels')}, ${siteName}` },
    pageMargins: SHEET_MARGIN,
    content: {
      table: { widths: Array(COLUMN_COUNT).fill(LABEL_WIDTH), heights: LABEL_HEIGHT, dontBreakRows: true, body },
      layout: {
        ...createPaddedLayout(LABEL_PADDING),
        hLineWidth: () => 0.5,
        vLineWidth: () => 0.5,
        hLineColor: COLORS.muted,
        vLineColor: COLORS.muted,
        hLineStyle: () => CUTTING_LINE,
        vLineStyle: () => CUTTING_LINE,
      },
    },
  };
}
