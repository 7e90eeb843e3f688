import type { Instant } from '@patrol/domain/rules/time';
import type { Organisation } from '@patrol/domain/schemas/organisation';
import type { User } from '@patrol/domain/schemas/users';
import type { SoftDeletable } from '../records/tables.ts';

export interface UserTables {
  organisations: Organisation;
  users: SoftDeletable<Omit<User, 'email'>> & { lastContactAt: Instant | null; erasedAt: Instant | null };
}
