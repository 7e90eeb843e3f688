export const AUDIT_ENTITIES = [
  'organisation',
  'user',
  'client',
  'site',
  'checkpoint',
  'route',
  'shift',
  'pass',
  'event',
  'task',
  'message',
  'device',
  'asset',
  'accessChip',
  'reportShare',
  'alert',
  'welfareCheck',
] as const;
export type AuditEntity = (typeof AUDIT_ENTITIES)[number];

export const AUDIT_ACTIONS = [
  'create',
  'update',
  'delete',
  'start',
  'end',
  'miss',
  'cancel',
  'correct',
  'acknowledge',
  'annotate',
  'close',
  'resolve',
  'escalate',
  'checkOut',
  'upload',
  'complete',
  'decline',
  'read',
  'confirm',
  'invite',
  'setPassword',
  'export',
  'erase',
] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];

/** The old and the new value of each changed field. */
export type AuditChanges = Record<string, { from: unknown; to: unknown }>;
