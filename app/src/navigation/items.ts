import type { TranslationKey } from '@patrol/domain/locales/translate';
import type { Profile } from '@patrol/domain/schemas/auth';
import type { Module } from '@patrol/domain/schemas/organisation';
import { CONTROL_ROLES, type Role } from '@patrol/domain/schemas/users';
import type { IconName } from '../ui/Icon.tsx';

export interface NavigationItem {
  path: string;
  labelKey: TranslationKey;
  icon: IconName;
  roles: readonly Role[];
  module?: Module;
  /** On a phone, these roles find the item in the tab bar, and the others under More. */
  tabRoles?: readonly Role[];
}

interface NavigationGroup {
  labelKey: TranslationKey;
  items: NavigationItem[];
}

const PORTAL_ROLES: Role[] = ['supervisor', 'admin', 'client'];

export const HOME_PATHS: Record<Role, string> = {
  guard: '/guard',
  supervisor: '/dashboard',
  admin: '/dashboard',
  client: '/shared-reports',
};

export const GUARD_ITEMS: NavigationItem[] = [
  { path: '/guard', labelKey: 'navigation.shift', icon: 'shield-outline', roles: ['guard'] },
  {
    path: '/guard/tasks',
    labelKey: 'navigation.tasks',
    icon: 'clipboard-check-outline',
    roles: ['guard'],
    module: 'tasks',
  },
  {
    path: '/guard/messages',
    labelKey: 'navigation.messages',
    icon: 'message-outline',
    roles: ['guard'],
    module: 'messages',
  },
  { path: '/guard/settings', labelKey: 'navigation.settings', icon: 'cog-outline', roles: ['guard'] },
];

export const MORE_ITEM: NavigationItem = {
  path: '/more',
  labelKey: 'navigation.more',
  icon: 'menu',
  roles: CONTROL_ROLES,
  tabRoles: CONTROL_ROLES,
};

const PORTAL_GROUPS: NavigationGroup[] = [
  {
    labelKey: 'navigation.group.control',
    items: [
      {
        path: '/dashboard',
        labelKey: 'navigation.dashboard',
        icon: 'radar',
        roles: CONTROL_ROLES,
        tabRoles: CONTROL_ROLES,
      },
      {
        path: '/events',
        labelKey: 'navigation.events',
        icon: 'alert-outline',
        roles: CONTROL_ROLES,
        tabRoles: CONTROL_ROLES,
      },
      { path: '/alerts', labelKey: 'navigation.alerts', icon: 'bell-alert-outline', roles: CONTROL_ROLES },
      {
        path: '/roster',
        labelKey: 'navigation.roster',
        icon: 'calendar-week',
        roles: CONTROL_ROLES,
        tabRoles: CONTROL_ROLES,
      },
      { path: '/shifts', labelKey: 'navigation.shifts', icon: 'shield-outline', roles: CONTROL_ROLES },
      {
        path: '/tasks',
        labelKey: 'navigation.tasks',
        icon: 'clipboard-check-outline',
        roles: CONTROL_ROLES,
        module: 'tasks',
      },
      {
        path: '/messages',
        labelKey: 'navigation.messages',
        icon: 'message-outline',
        roles: CONTROL_ROLES,
        tabRoles: CONTROL_ROLES,
        module: 'messages',
      },
    ],
  },
  {
    labelKey: 'navigation.group.reports',
    items: [
      { path: '/reports', labelKey: 'navigation.reports', icon: 'chart-bar', roles: CONTROL_ROLES },
      {
        path: '/shared-reports',
        labelKey: 'navigation.sharedReports',
        icon: 'file-check-outline',
        roles: PORTAL_ROLES,
        tabRoles: ['client'],
      },
    ],
  },
  {
    labelKey: 'navigation.group.records',
    items: [
      { path: '/clients', labelKey: 'navigation.clients', icon: 'briefcase-outline', roles: ['admin'] },
      { path: '/sites', labelKey: 'navigation.sites', icon: 'office-building-outline', roles: CONTROL_ROLES },
      { path: '/checkpoints', labelKey: 'navigation.checkpoints', icon: 'map-marker-outline', roles: ['admin'] },
      { path: '/routes', labelKey: 'navigation.routes', icon: 'map-marker-path', roles: ['admin'] },
      { path: '/devices', labelKey: 'navigation.devices', icon: 'cellphone', roles: ['admin'] },
      {
        path: '/inventory',
        labelKey: 'navigation.assets',
        icon: 'toolbox-outline',
        roles: ['admin'],
        module: 'assets',
      },
      {
        path: '/access-chips',
        labelKey: 'navigation.accessChips',
        icon: 'key-wireless',
        roles: ['admin'],
        module: 'accessChips',
      },
      { path: '/import', labelKey: 'navigation.import', icon: 'table-arrow-up', roles: ['admin'] },
    ],
  },
  {
    labelKey: 'navigation.group.administration',
    items: [
      { path: '/users', labelKey: 'navigation.users', icon: 'account-multiple-outline', roles: ['admin'] },
      { path: '/activity-log', labelKey: 'navigation.activityLog', icon: 'history', roles: ['admin'] },
      { path: '/organisation', labelKey: 'navigation.organisation', icon: 'domain', roles: ['admin'] },
      { path: '/privacy', labelKey: 'navigation.privacy', icon: 'shield-lock-outline', roles: ['admin'] },
    ],
  },
  {
    labelKey: 'navigation.group.account',
    items: [
      {
        path: '/settings',
        labelKey: 'navigation.settings',
        icon: 'cog-outline',
        roles: PORTAL_ROLES,
        tabRoles: ['client'],
      },
    ],
  },
];

const PORTAL_ITEMS = [...PORTAL_GROUPS.flatMap(({ items }) => items), MORE_ITEM];

export function isItemAvailable({ roles, module }: NavigationItem, { user, organisation }: Profile): boolean {
  return roles.includes(user.role) && (module === undefined || organisation.modules.includes(module));
}

export function getTabItems(profile: Profile): NavigationItem[] {
  return PORTAL_ITEMS.filter((item) => item.tabRoles?.includes(profile.user.role) && isItemAvailable(item, profile));
}

export function getAvailableGroups(profile: Profile, excludedItems: NavigationItem[] = []): NavigationGroup[] {
  return PORTAL_GROUPS.map((group) => ({
    ...group,
    items: group.items.filter((item) => isItemAvailable(item, profile) && !excludedItems.includes(item)),
  })).filter(({ items }) => items.length > 0);
}

/** The item that a path such as /sites/abc belongs to. */
export function findPortalItem(pathname: string): NavigationItem | undefined {
  return PORTAL_ITEMS.find(({ path }) => pathname === path || pathname.startsWith(`${path}/`));
}

/** Whether a route, such as sites/index, is the first screen of its item. */
export function isSectionRoot(routeName: string): boolean {
  return PORTAL_ITEMS.some(({ path }) => [path, `${path}/index`].includes(`/${routeName}`));
}
