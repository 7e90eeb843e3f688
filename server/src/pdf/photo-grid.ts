import { describeEventTitle } from '@patrol/domain/report-views/incidents';
import type { Localiser } from '@patrol/domain/report-views/view';
import type { FieldEvent } from '@patrol/domain/schemas/events';
import type { Content } from 'pdfmake/interfaces.js';
import { drawGrid, drawHeading, drawNote, getGridCellWidth } from './blocks.ts';
import type { Photos } from './load-photos.ts';
import { COLORS } from './theme.ts';

type PhotographedEvent = Pick<FieldEvent, 'type' | 'number' | 'siteName' | 'createdAt' | 'timezone' | 'photoKeys'>;

function drawPhoto(localiser: Localiser, event: PhotographedEvent, dataUrl: string, width: number): Content {
  const time = localiser.formatDateTime(event.createdAt, event.timezone);
  return [
    { text: describeEventTitle(localiser, event), bold: true, fontSize: 8 },
    { text: `${event.siteName} · ${time}`, color: COLORS.muted, fontSize: 7, marginBottom: 3 },
    { image: dataUrl, fit: [width, width] },
  ];
}

export function drawPhotos(
  localiser: Localiser,
  events: PhotographedEvent[],
  { columnCount, dataUrls }: Photos,
): Content {
  const { t } = localiser;
  const cells: Content[] = [];
  let omittedCount = 0;
  for (const event of events) {
    for (const key of event.photoKeys) {
      const dataUrl = dataUrls.get(key);
      if (dataUrl === undefined) omittedCount += 1;
      else cells.push(drawPhoto(localiser, event, dataUrl, getGridCellWidth(columnCount)));
    }
  }
  const [firstRow, ...otherRows] = drawGrid(cells, columnCount);
  return [
    firstRow ? { stack: [drawHeading(t('reports.photos')), firstRow], unbreakable: true } : [],
    otherRows,
    omittedCount > 0 ? drawNote(t('reports.pdf.photosOmitted', { count: omittedCount })) : [],
  ];
}
