import { AccessChipListQuerySchema } from '@patrol/domain/schemas/access-chips';
import { AuditListQuerySchema } from '@patrol/domain/schemas/audit';
import { EventListQuerySchema } from '@patrol/domain/schemas/events';
import { ArchivableListQuerySchema, ListQuerySchema, type Page, type PageQuery } from '@patrol/domain/schemas/lists';
import { ShiftListQuerySchema } from '@patrol/domain/schemas/shifts';
import { SiteListQuerySchema } from '@patrol/domain/schemas/sites';
import { TaskListQuerySchema } from '@patrol/domain/schemas/tasks';
import { CONTROL_ROLES, UserListQuerySchema } from '@patrol/domain/schemas/users';
import type { FastifyContextConfig } from 'fastify';
import type * as v from 'valibot';
import type { Caller } from '../../access/caller.ts';
import type { ServerContext } from '../../context.ts';
import type { CsvColumns } from '../../csv-columns.ts';
import type { Database } from '../../database/connection.ts';
import { sendDownload } from '../../download.ts';
import type { Api } from '../../http/api.ts';
import { listAccessChips } from '../access-chips/service.ts';
import { listAssets } from '../assets/service.ts';
import { listAuditEntries } from '../audit/queries.ts';
import { listCheckpoints } from '../checkpoints/service.ts';
import { listClients } from '../clients/service.ts';
import { listDevices } from '../devices/service.ts';
import { listEvents } from '../events/lists.ts';
import { listRoutes } from '../patrol-routes/service.ts';
import { listSites } from '../sites/queries.ts';
import { listTasks } from '../tasks/queries.ts';
import { AUDIT_COLUMNS, EVENT_COLUMNS, SHIFT_COLUMNS, TASK_COLUMNS } from './activity-columns.ts';
import { streamListAsCsv } from './list-export.ts';
import { listShiftsWithEmails, listUsersWithNames } from './lists.ts';
import {
  ACCESS_CHIP_COLUMNS,
  ASSET_COLUMNS,
  CHECKPOINT_COLUMNS,
  CLIENT_COLUMNS,
  DEVICE_COLUMNS,
  ROUTE_COLUMNS,
  SITE_COLUMNS,
  USER_COLUMNS,
} from './record-columns.ts';

export function registerExportRoutes(api: Api, context: ServerContext): void {
  function registerExport<Query extends PageQuery, Item>(
    collection: string,
    querystring: v.GenericSchema<unknown, Query>,
    listItems: (database: Database, caller: Caller, query: NoInfer<Query>) => Promise<Page<Item>>,
    columns: CsvColumns<NoInfer<Item>>,
    access: Pick<FastifyContextConfig, 'roles' | 'module'> = {},
  ): void {
    api.get(
      `/exports/${collection}`,
      {
        config: { roles: CONTROL_ROLES, ...access },
        schema: { summary: `Download every page of /${collection} as CSV`, querystring },
      },
      async ({ caller, query }, reply) => {
        const listPage = (pageQuery: PageQuery) =>
          listItems(context.database, caller, { ...(query as Query), ...pageQuery });
        const content = await streamListAsCsv(listPage, columns, caller.language);
        return sendDownload(reply, { name: collection, format: 'csv', content });
      },
    );
  }

  registerExport('clients', ArchivableListQuerySchema, listClients, CLIENT_COLUMNS);
  registerExport('sites', SiteListQuerySchema, listSites, SITE_COLUMNS);
  registerExport('checkpoints', ArchivableListQuerySchema, listCheckpoints, CHECKPOINT_COLUMNS);
  registerExport('routes', ArchivableListQuerySchema, listRoutes, ROUTE_COLUMNS);
  registerExport('shifts', ShiftListQuerySchema, listShiftsWithEmails, SHIFT_COLUMNS);
  registerExport('users', UserListQuerySchema, listUsersWithNames, USER_COLUMNS);
  registerExport('events', EventListQuerySchema, listEvents, EVENT_COLUMNS);
  registerExport('tasks', TaskListQuerySchema, listTasks, TASK_COLUMNS, { module: 'tasks' });
  registerExport('assets', ArchivableListQuerySchema, listAssets, ASSET_COLUMNS, { module: 'assets' });
  registerExport('devices', ListQuerySchema, listDevices, DEVICE_COLUMNS, { roles: ['admin'] });
  registerExport('audit-entries', AuditListQuerySchema, listAuditEntries, AUDIT_COLUMNS, { roles: ['admin'] });
  registerExport('access-chips', AccessChipListQuerySchema, listAccessChips, ACCESS_CHIP_COLUMNS, {
    roles: ['admin'],
    module: 'accessChips',
  });
}
