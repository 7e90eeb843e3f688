import type { AlertTables } from '../features/alerts/tables.ts';
import type { AuditTables } from '../features/audit/tables.ts';
import type { AuthTables } from '../features/auth/tables.ts';
import type { DeviceTables } from '../features/devices/tables.ts';
import type { EventTables } from '../features/events/tables.ts';
import type { MediaTables } from '../features/media/tables.ts';
import type { MessageTables } from '../features/messages/tables.ts';
import type { PrivacyTables } from '../features/privacy/tables.ts';
import type { RecordTables } from '../features/records/tables.ts';
import type { ReportShareTables } from '../features/report-shares/tables.ts';
import type { SafetyTables } from '../features/safety/tables.ts';
import type { ShiftTables } from '../features/shifts/tables.ts';
import type { SyncTables } from '../features/sync/tables.ts';
import type { TaskTables } from '../features/tasks/tables.ts';
import type { UserTables } from '../features/users/tables.ts';

/** Every table and view. Names are camelCase here and snake_case in SQL. */
export interface Tables
  extends
    AlertTables,
    AuditTables,
    AuthTables,
    DeviceTables,
    EventTables,
    MediaTables,
    MessageTables,
    PrivacyTables,
    RecordTables,
    ReportShareTables,
    SafetyTables,
    ShiftTables,
    SyncTables,
    TaskTables,
    UserTables {}
