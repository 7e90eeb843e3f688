import { CATALOGUES } from '@patrol/domain/locales/catalogues';
import type { AccessChipListItem } from '@patrol/domain/schemas/access-chips';
import type { AssetListItem } from '@patrol/domain/schemas/assets';
import type { CheckpointListItem } from '@patrol/domain/schemas/checkpoints';
import type { ClientListItem } from '@patrol/domain/schemas/clients';
import type { Device } from '@patrol/domain/schemas/devices';
import type { RouteListItem } from '@patrol/domain/schemas/routes';
import type { SiteListItem } from '@patrol/domain/schemas/sites';
import { type CsvColumns, formatBooleanCell } from '../../csv-columns.ts';
import type { ExportedUser } from './lists.ts';

const NAME_SEPARATOR = ' | ';

export const CLIENT_COLUMNS: CsvColumns<ClientListItem> = {
  'imports.column.name': (client) => client.name,
  'records.client.contactNote': (client) => client.contactNote,
  'imports.column.siteIds': (client) => client.siteCount,
};

export const SITE_COLUMNS: CsvColumns<SiteListItem> = {
  'imports.column.name': (site) => site.name,
  'imports.column.clientId': (site) => site.clientName,
  'imports.column.lat': (site) => site.lat,
  'imports.column.lng': (site) => site.lng,
  'imports.column.timezone': (site) => site.timezone,
  'imports.column.contractTargetPercent': ({ contractTargetPercent: percent }) =>
    percent === null ? null : `${percent}%`,
  'imports.column.welfareCheckMinutes': (site) => site.welfareCheckMinutes,
  'imports.column.allowManualPass': (site, t) => formatBooleanCell(t, site.allowManualPass),
  'imports.column.emergencyPhone': (site) => site.emergencyPhone,
  'imports.column.instructions': (site) => site.instructions,
};

export const CHECKPOINT_COLUMNS: CsvColumns<CheckpointListItem> = {
  'imports.column.siteId': (checkpoint) => checkpoint.siteName,
  'imports.column.name': (checkpoint) => checkpoint.name,
  // Without colons, a spreadsheet reads a UID such as 04123456 or 0412E456 as a number.
  'imports.column.nfcUid': (checkpoint) => checkpoint.nfcUid?.match(/../g)?.join(':') ?? null,
  'imports.column.qrValue': (checkpoint) => checkpoint.qrValue,
  'imports.column.lat': (checkpoint) => checkpoint.lat,
  'imports.column.lng': (checkpoint) => checkpoint.lng,
  'imports.column.toleranceM': (checkpoint) => checkpoint.toleranceM,
};

export const ROUTE_COLUMNS: CsvColumns<RouteListItem> = {
  'imports.column.siteId': (route) => route.siteName,
  'imports.column.name': (route) => route.name,
  'navigation.checkpoints': (route) => route.checkpointIds.length,
  'imports.column.maxMinutes': (route) => route.maxMinutes,
  'imports.column.repeatEveryMinutes': (route) => route.repeatEveryMinutes,
};

export const USER_COLUMNS: CsvColumns<ExportedUser> = {
  'imports.column.name': (user) => user.name,
  'imports.column.email': (user) => user.email,
  'imports.column.role': (user, t) => t(`common.role.${user.role}`),
  'imports.column.siteIds': (user) => user.siteNames.join(NAME_SEPARATOR),
  'imports.column.clientId': (user) => user.clientName,
  'imports.column.phone': (user) => user.phone,
  'imports.column.language': (user) => CATALOGUES[user.language].languageName,
  'common.status': (user, t) => t(`users.status.${user.active ? user.invitationStatus : 'deactivated'}`),
};

export const DEVICE_COLUMNS: CsvColumns<Device> = {
  'imports.column.name': (device) => device.label,
  'devices.platform': (device) => device.platform,
  'devices.assignedTo': (device) => device.assigneeName,
  'devices.notifications': (device, t) =>
    t(device.receivesPush ? 'devices.notificationsOn' : 'devices.notificationsOff'),
};

export const ASSET_COLUMNS: CsvColumns<AssetListItem> = {
  'imports.column.siteId': (asset) => asset.siteName,
  'imports.column.name': (asset) => asset.name,
  'inventory.asset.serial': (asset) => asset.serial,
  'inventory.asset.condition': (asset) => asset.condition,
};

export const ACCESS_CHIP_COLUMNS: CsvColumns<AccessChipListItem> = {
  'inventory.chip.code': (chip) => chip.code,
  'inventory.chip.holder': (chip) => chip.holderName,
  'imports.column.siteIds': (chip) => chip.siteNames.join(NAME_SEPARATOR),
  'common.status': (chip, t) => t(`inventory.chip.status.${chip.status}`),
};
