import type { AccessChipStatus } from '../schemas/access-chips.ts';
import { type AuditEntry, ENTITY_BY_ID_FIELD } from '../schemas/audit.ts';
import type { Module } from '../schemas/organisation.ts';
import { RETENTION_FIELDS } from '../schemas/privacy.ts';
import type { Role } from '../schemas/users.ts';
import { CATALOGUES, type Language } from './catalogues.ts';
import { describeDuration, describeEventCategory } from './describe.ts';
import { audit } from './en/audit.ts';
import { type Formatter, NO_VALUE } from './format.ts';
import type { Translate } from './translate.ts';

type AuditField = keyof typeof audit.field;

interface ValueContext {
  t: Translate;
  formatter: Formatter;
  entry: AuditEntry;
  field: AuditField;
}

export function isAuditField(field: string): field is AuditField {
  return Object.hasOwn(audit.field, field);
}

export function describeRetentionPeriod(t: Translate, months: number | null): string {
  return months === null ? t('privacy.retention.unlimited') : t('privacy.retention.months', { count: months });
}

function describeText({ t, formatter, entry, field }: ValueContext, value: string): string {
  if (field in ENTITY_BY_ID_FIELD) return entry.namesById[value] ?? NO_VALUE;
  switch (field) {
    case 'actualEnd':
    case 'actualStart':
    case 'dueAt':
    case 'plannedEnd':
    case 'plannedStart':
      return formatter.formatDateTime(value, entry.record?.timezone ?? undefined);
    case 'eventCategories':
      return describeEventCategory(t, value);
    case 'language':
    case 'languages':
      return CATALOGUES[value as Language].languageName;
    case 'modules':
      return t(`settings.module.${value as Module}`);
    case 'role':
      return t(`common.role.${value as Role}`);
    case 'status':
      return t(`inventory.chip.status.${value as AccessChipStatus}`);
    default:
      return value;
  }
}

function describeNumber({ t, formatter, field }: ValueContext, value: number): string {
  switch (field) {
    case 'contractTargetPercent':
      return formatter.formatPercent(value);
    case 'maxMinutes':
    case 'repeatEveryMinutes':
    case 'welfareCheckMinutes':
      return describeDuration(t, value);
    case 'toleranceM':
      return t('audit.metres', { count: value });
    default:
      // formatNumber would round a coordinate to about a kilometre.
      return String(value);
  }
}

/** The old or the new value of a changed field, in the user's words. */
export function describeAuditValue(context: ValueContext, value: unknown): string {
  const { t, field } = context;
  if (RETENTION_FIELDS.some((name) => name === field)) return describeRetentionPeriod(t, value as number | null);
  if (value === null || value === undefined || value === '') return NO_VALUE;
  if (Array.isArray(value)) return value.map((item) => describeAuditValue(context, item)).join(', ') || NO_VALUE;
  if (typeof value === 'boolean') return t(value ? 'common.yes' : 'common.no');
  if (typeof value === 'number') return describeNumber(context, value);
  if (typeof value === 'string') return describeText(context, value);
  return Object.values(value).join(' ');
}
