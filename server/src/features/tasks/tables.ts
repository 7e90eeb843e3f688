import type { Task } from '@patrol/domain/schemas/tasks';
import type { Generated } from 'kysely';
import type { SoftDeletable } from '../records/tables.ts';

type JoinedField = 'siteName' | 'timezone' | 'assigneeName';

export interface TaskTables {
  tasks: SoftDeletable<Omit<Task, JoinedField | 'isResultOutdated'>> & { isResultOutdated: Generated<boolean> };
}
