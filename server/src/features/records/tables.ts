import type { Instant } from '@patrol/domain/rules/time';
import type { AccessChip } from '@patrol/domain/schemas/access-chips';
import type { Asset } from '@patrol/domain/schemas/assets';
import type { Checkpoint } from '@patrol/domain/schemas/checkpoints';
import type { Client } from '@patrol/domain/schemas/clients';
import type { Route, RoutePlan } from '@patrol/domain/schemas/routes';
import type { Site } from '@patrol/domain/schemas/sites';

export type SoftDeletable<Row> = Row & { deletedAt: Instant | null };

export interface RecordTables {
  accessChips: SoftDeletable<AccessChip>;
  assets: SoftDeletable<Asset>;
  clients: SoftDeletable<Client>;
  sites: SoftDeletable<Site>;
  checkpoints: SoftDeletable<Checkpoint>;
  routes: SoftDeletable<Route>;
  routeVersions: { orgId: string; routeId: string; version: number; plan: RoutePlan };
}
