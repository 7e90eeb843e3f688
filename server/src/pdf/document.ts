import type { Fact, Localiser } from '@patrol/domain/report-views/view';
import type { Instant } from '@patrol/domain/rules/time';
import type { Content, TDocumentDefinitions } from 'pdfmake/interfaces.js';
import { drawFacts } from './blocks.ts';
import { COLORS, PAGE_MARGIN, PAGE_WIDTH } from './theme.ts';

export interface DocumentOrigin {
  organisationName: string;
  generatedAt: Instant;
}

interface DocumentParts extends DocumentOrigin {
  title: string;
  subtitle: string;
  /** The zone in which `generatedAt` is shown. */
  timezone: string;
  facts: Fact[];
  content: Content[];
}

const LETTERHEAD_HEIGHT = 104;

function drawLetterhead({ organisationName, title, subtitle }: DocumentParts): Content {
  return [
    {
      absolutePosition: { x: 0, y: 0 },
      canvas: [
        { type: 'rect', x: 0, y: 0, w: PAGE_WIDTH, h: LETTERHEAD_HEIGHT, color: COLORS.chrome },
        { type: 'rect', x: 0, y: LETTERHEAD_HEIGHT, w: PAGE_WIDTH, h: 3, color: COLORS.accent },
      ],
    },
    { text: organisationName, color: COLORS.accent, bold: true, fontSize: 11, marginTop: -6 },
    {
      color: COLORS.onChrome,
      columns: [
        { text: title, bold: true, fontSize: 26 },
        { text: subtitle, width: 'auto', noWrap: true, fontSize: 11, marginTop: 15 },
      ],
      marginBottom: 44,
    },
  ];
}

/** A4 pages with the agency's letterhead on the first, and a numbered footer on each. */
export function createDocument({ t, formatDateTime }: Localiser, parts: DocumentParts): TDocumentDefinitions {
  const { organisationName, title, subtitle, generatedAt, timezone, facts, content } = parts;
  const origin = [
    organisationName,
    title,
    subtitle,
    t('reports.pdf.generated', { time: formatDateTime(generatedAt, timezone) }),
  ];
  return {
    info: { title: `${title}, ${subtitle}`, author: organisationName },
    pageMargins: [PAGE_MARGIN, PAGE_MARGIN, PAGE_MARGIN, 54],
    footer: (page, pageCount) => ({
      columns: [
        origin.join(' · '),
        { text: t('reports.pdf.pageNumber', { page, pageCount }), width: 'auto', noWrap: true },
      ],
      columnGap: 16,
      color: COLORS.muted,
      fontSize: 7,
      margin: [PAGE_MARGIN, 18, PAGE_MARGIN, 0],
    }),
    content: [drawLetterhead(parts), drawFacts(facts), ...content],
  };
}
