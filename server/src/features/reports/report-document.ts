import { describePeriod, getReportFacts } from '@patrol/domain/report-views/describe';
import { createReportView } from '@patrol/domain/report-views/report';
import type { Localiser } from '@patrol/domain/report-views/view';
import type { Report } from '@patrol/domain/schemas/reports';
import type { Content, TDocumentDefinitions } from 'pdfmake/interfaces.js';
import { drawMetrics, drawNote, drawPanel } from '../../pdf/blocks.ts';
import { drawChart } from '../../pdf/chart.ts';
import { createDocument } from '../../pdf/document.ts';
import type { Photos } from '../../pdf/load-photos.ts';
import { drawPhotos } from '../../pdf/photo-grid.ts';
import { drawQrCode } from '../../pdf/qr-code.ts';
import { drawTable } from '../../pdf/table.ts';
import { COLORS } from '../../pdf/theme.ts';

interface ReportDocumentInput {
  report: Report;
  photos: Photos;
  /** Only a shared report has one. */
  verificationUrl: string | null;
}

function drawVerification({ t }: Localiser, url: string): Content {
  return drawPanel({
    columnGap: 14,
    columns: [
      drawQrCode(url, 84),
      [
        { text: t('shares.verify.pdfTitle'), bold: true, fontSize: 11, marginTop: 4 },
        { text: t('shares.verify.pdfHint'), color: COLORS.muted, margin: [0, 4] },
        { text: url, link: url, color: COLORS.info },
      ],
    ],
  });
}

export function createReportDocument(
  localiser: Localiser,
  { report, photos, verificationUrl }: ReportDocumentInput,
): TDocumentDefinitions {
  const { t } = localiser;
  const { metrics, notes, chart, tables } = createReportView(localiser, report);
  const emptyNotice = drawPanel({ text: t('reports.noRows'), alignment: 'center', fontSize: 11, margin: [0, 30] });
  return createDocument(localiser, {
    organisationName: report.organisationName,
    title: t(`reports.type.${report.type}`),
    subtitle: describePeriod(localiser, report),
    generatedAt: report.generatedAt,
    timezone: report.sites[0]?.timezone ?? 'UTC',
    facts: getReportFacts(localiser, report),
    content: [
      drawMetrics(metrics),
      drawNote(notes.join('\n')),
      report.rows.length === 0 ? emptyNotice : drawChart(chart),
      verificationUrl === null ? [] : drawVerification(localiser, verificationUrl),
      tables.map((table) => drawTable(localiser, table)),
      report.type === 'incidents' ? drawPhotos(localiser, report.rows, photos) : [],
    ],
  });
}
