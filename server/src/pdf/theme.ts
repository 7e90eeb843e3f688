import { LIGHT_COLORS } from '@patrol/domain/palette';
import type { ReportTone } from '@patrol/domain/report-views/view';

// Lengths are in points, on A4.
export const PAGE_WIDTH = 595.28;
export const PAGE_MARGIN = 40;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN;

/** `panel` is lighter than the screen's surfaces, to save ink. */
export const COLORS = { ...LIGHT_COLORS, panel: '#F1F4F8' };

/** Fills that differ in lightness, so that they can be told apart on a monochrome print. */
export const FILL_COLORS: Record<ReportTone, string> = {
  muted: '#9DB0C7',
  info: '#3D9DB5',
  success: '#3FA37A',
  warning: '#FFC257',
  danger: COLORS.danger,
};
