import type { AuditEntity, AuditEntry } from '../schemas/audit.ts';
import { describeAuditValue, isAuditField } from './describe-audit-value.ts';
import type { audit } from './en/audit.ts';
import type { Formatter } from './format.ts';
import type { Translate } from './translate.ts';

type Verb = keyof typeof audit.sentence;

interface ChangeDescription {
  label: string;
  from: string;
  to: string;
}

const CREATION_VERBS: Partial<Record<AuditEntity, Verb>> = {
  alert: 'raise',
  event: 'report',
  message: 'send',
  pass: 'scan',
  reportShare: 'share',
  shift: 'plan',
  user: 'addUser',
  welfareCheck: 'send',
};

/** Listed first, because jsonb orders keys by length, which puts an end before its start. */
const TIME_FIELDS = ['plannedStart', 'plannedEnd', 'actualStart', 'actualEnd'];

function getVerb({ action, entity, changes }: AuditEntry): Verb {
  if (action === 'create') return CREATION_VERBS[entity] ?? action;
  if (action === 'delete') return entity === 'reportShare' ? 'revoke' : action;
  if (action === 'erase') return entity === 'organisation' ? 'applyRetention' : action;
  if (changes?.archived) return changes.archived.to ? 'archive' : 'restore';
  if (changes?.active) return changes.active.to ? 'reactivate' : 'deactivate';
  return action;
}

export function describeAuditEntry(t: Translate, formatter: Formatter, entry: AuditEntry): string {
  const { entity, record, userName } = entry;
  const name = record?.name ?? '';
  const time = record?.plannedStart ? formatter.formatDateTime(record.plannedStart, record.timezone ?? undefined) : '';
  return t(`audit.sentence.${getVerb(entry)}`, {
    actor: userName ?? t('audit.system'),
    name,
    record: record
      ? t(`audit.record.${entity}`, { name, time, number: record.number ?? '' })
      : t('audit.removedRecord', { entity: t(`audit.entity.${entity}`) }),
  });
}

/** Leaves out the fields that only the server maintains, such as `deletedAt`, which have no label. */
export function describeAuditChanges(t: Translate, formatter: Formatter, entry: AuditEntry): ChangeDescription[] {
  const changes = entry.changes ?? {};
  return [...new Set([...TIME_FIELDS, ...Object.keys(changes)])].flatMap((field) => {
    const change = changes[field];
    if (change === undefined || !isAuditField(field)) return [];
    const context = { t, formatter, entry, field };
    return {
      label: t(`audit.field.${field}`),
      from: describeAuditValue(context, change.from),
      to: describeAuditValue(context, change.to),
    };
  });
}
