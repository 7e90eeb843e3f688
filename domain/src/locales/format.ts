import type { Coordinates } from '../rules/distance.ts';
import type { Instant } from '../rules/time.ts';
import { CATALOGUES, type Language } from './catalogues.ts';

export const NO_VALUE = '–';

export type Formatter = ReturnType<typeof createFormatter>;

// Without `hourCycle`, Hermes on iOS follows the phone's 12-hour setting, and times are typed with 24 hours.
const DATE_TIME_STYLES = {
  time: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  day: { weekday: 'short', day: 'numeric', month: 'short' },
  dateTime: { day: 'numeric', month: 'short', year: 'numeric', hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** With a decimal point in every language, as maps and emergency services expect. The precision is about 1 m. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

export function formatTimeZone(timezone: string): string {
  return timezone.replaceAll('_', ' ');
}

function createFormatter(language: Language) {
  const { locale } = CATALOGUES[language];
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });
  const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' });
  // Constructing a DateTimeFormat costs about 50 times as much as using one.
  const dateTimeFormats = new Map<string, Intl.DateTimeFormat>();

  function formatInstant(style: keyof typeof DATE_TIME_STYLES, instant: Instant, timeZone?: string): string {
    const cacheKey = `${style} ${timeZone}`;
    const format =
      dateTimeFormats.get(cacheKey) ?? new Intl.DateTimeFormat(locale, { ...DATE_TIME_STYLES[style], timeZone });
    dateTimeFormats.set(cacheKey, format);
    return format.format(Date.parse(instant));
  }

  return {
    formatTime: (instant: Instant, timezone?: string) => formatInstant('time', instant, timezone),
    formatDate: (instant: Instant, timezone?: string) => formatInstant('date', instant, timezone),
    formatDay: (instant: Instant, timezone?: string) => formatInstant('day', instant, timezone),
    formatDateTime: (instant: Instant, timezone?: string) => formatInstant('dateTime', instant, timezone),
    formatTimeRange: (start: Instant, end: Instant, timezone?: string) =>
      `${formatInstant('time', start, timezone)}–${formatInstant('time', end, timezone)}`,
    /** Formats a YYYY-MM-DD date, which has no time zone. */
    formatCalendarDate: (date: string) => formatInstant('date', date, 'UTC'),
    formatCalendarDay: (date: string) => formatInstant('day', date, 'UTC'),
    formatNumber: (value: number | null) => (value === null ? NO_VALUE : numberFormat.format(value)),
    formatPercent: (percent: number | null) => (percent === null ? NO_VALUE : percentFormat.format(percent / 100)),
  };
}

const formatters: Partial<Record<Language, Formatter>> = {};

/** Formats values for one language. Without `timezone`, an instant is shown in the device's time zone. */
export function getFormatter(language: Language): Formatter {
  return (formatters[language] ??= createFormatter(language));
}
