import type { QueryParameters } from '../api/http-client.ts';
import { useTranslate } from '../i18n/use-translate.ts';
import { DownloadButton } from './DownloadButton.tsx';

const LIST_NAME_KEYS = {
  'access-chips': 'navigation.accessChips',
  assets: 'navigation.assets',
  'audit-entries': 'navigation.activityLog',
  checkpoints: 'navigation.checkpoints',
  clients: 'navigation.clients',
  devices: 'navigation.devices',
  events: 'navigation.events',
  routes: 'navigation.routes',
  shifts: 'navigation.shifts',
  sites: 'navigation.sites',
  tasks: 'navigation.tasks',
  users: 'navigation.users',
} as const;

export type CollectionName = keyof typeof LIST_NAME_KEYS;

/** Exports a list with the filters that it shows. */
export function ListExportButton({ collection, query }: { collection: CollectionName; query?: QueryParameters }) {
  const t = useTranslate();
  return (
    <DownloadButton
      label={t('common.exportCsv')}
      path={`/exports/${collection}`}
      query={query}
      fileName={t(LIST_NAME_KEYS[collection])}
      format="csv"
    />
  );
}
