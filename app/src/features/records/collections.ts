import type { CollectionName } from '../../ui/ListExportButton.tsx';

export interface Collection {
  /** The collection's name in the API. */
  name: CollectionName;
  /** The URL of its list in the portal. */
  basePath: string;
}

export const CLIENTS: Collection = { name: 'clients', basePath: '/clients' };
export const SITES: Collection = { name: 'sites', basePath: '/sites' };
export const CHECKPOINTS: Collection = { name: 'checkpoints', basePath: '/checkpoints' };
export const ROUTES: Collection = { name: 'routes', basePath: '/routes' };
// The web build serves its static files under /assets.
export const ASSETS: Collection = { name: 'assets', basePath: '/inventory' };
export const ACCESS_CHIPS: Collection = { name: 'access-chips', basePath: '/access-chips' };
export const DEVICES: Collection = { name: 'devices', basePath: '/devices' };
export const EVENTS: Collection = { name: 'events', basePath: '/events' };
export const USERS: Collection = { name: 'users', basePath: '/users' };
export const TASKS: Collection = { name: 'tasks', basePath: '/tasks' };

/** The API path of a record, or of the collection if `id` is undefined. */
export function getApiPath({ name }: Collection, id?: string): string {
  return id === undefined ? `/${name}` : `/${name}/${encodeURIComponent(id)}`;
}
