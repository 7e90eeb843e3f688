import type { Database } from '../../database/connection.ts';
import type { CacheScope } from '../guard-cache/cache-scope.ts';

export async function loadSafetySections(_database: Database, _scope: CacheScope) {
  return {};
}
