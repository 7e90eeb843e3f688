import type { ReportTone } from '@patrol/domain/report-views/view';

// Lengths are in points, on A4.
export const PAGE_WIDTH = 595.28;
export const PAGE_MARGIN = 40;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN;

export const COLORS = {
  chrome: '#0B1422',
  onChrome: '#E8EEF6',
  accent: '#FFB224',
  panel: '#F1F4F8',
  border: '#CBD5E1',
  text: '#0D1726',
  muted: '#475870',
  info: '#005F76',
  success: '#09623D',
  warning: '#7A4800',
  danger: '#A81F18',
};

/** Fills that differ in lightness, so that they can be told apart on a monochrome print. */
export const FILL_COLORS: Record<ReportTone, string> = {
  muted: '#9DB0C7',
  info: '#3D9DB5',
  success: '#3FA37A',
  warning: '#FFC257',
  danger: '#A81F18',
};
