import { ClientSchema } from '@patrol/domain/schemas/clients';
import { SiteSchema } from '@patrol/domain/schemas/sites';
import { ROLES, type User, UserSchema } from '@patrol/domain/schemas/users';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useAllItems, usePagedQuery } from '../../queries/use-queries.ts';
import { SelectFilter, SiteFilter } from '../../ui/inputs/Filters.tsx';
import { Column } from '../../ui/Layout.tsx';
import { ListExportButton } from '../../ui/ListExportButton.tsx';
import { ListToolbar } from '../../ui/ListToolbar.tsx';
import { NEW_RECORD_ID, useRecordNavigation } from '../../ui/record-navigation.ts';
import { RecordList } from '../../ui/RecordList.tsx';
import { Text } from '../../ui/Text.tsx';
import { useUrlFilters } from '../../ui/use-url-filters.ts';
import { ImportButton } from '../imports/ImportButton.tsx';
import { USERS } from '../records/collections.ts';
import { RecordCard } from '../records/RecordCard.tsx';
import { UserStatusChip } from './UserStatusChip.tsx';

const FILTER_NAMES = ['siteId', 'role', 'active'] as const;
const MAX_LISTED_SITE_COUNT = 2;

/** Returns a function that says in a few words what a user can reach. */
function useAccessDescriber() {
  const t = useTranslate();
  const sites = useAllItems('/sites', SiteSchema).data ?? [];
  const clients = useAllItems('/clients', ClientSchema).data ?? [];
  return ({ role, siteIds, clientId }: User): string => {
    if (role === 'admin') return t('users.allSites');
    if (role === 'client') return clients.find(({ id }) => id === clientId)?.name ?? t('navigation.sharedReports');
    if (siteIds.length === 0) return t(role === 'guard' ? 'users.anySite' : 'users.noSites');
    const names = sites.filter(({ id }) => siteIds.includes(id)).map(({ name }) => name);
    const isListable = names.length === siteIds.length && names.length <= MAX_LISTED_SITE_COUNT;
    return isListable ? names.join(', ') : t('users.siteCount', { count: siteIds.length });
  };
}

function UserIdentity({ user }: { user: User }) {
  return (
    <Column gap="none">
      <Text variant="strong">{user.name}</Text>
      <Text variant="caption">{user.email}</Text>
    </Column>
  );
}

function UserToolbar({ onInvite }: { onInvite(): void }) {
  const t = useTranslate();
  const { filters } = useUrlFilters('search', ...FILTER_NAMES);
  const roleOptions = ROLES.map((value) => ({ value, label: t(`common.role.${value}`) }));
  const statusOptions = [
    { value: 'true', label: t('users.status.accepted') },
    { value: 'false', label: t('users.status.deactivated') },
  ];
  return (
    <ListToolbar
      filterNames={FILTER_NAMES}
      addAction={{ label: t('users.invite'), onPress: onInvite }}
      secondaryActions={
        <>
          <ImportButton collection="users" />
          <ListExportButton collection="users" query={filters} />
        </>
      }
    >
      <SiteFilter />
      <SelectFilter name="role" label={t('users.role')} options={roleOptions} />
      <SelectFilter name="active" label={t('common.status')} options={statusOptions} />
    </ListToolbar>
  );
}

export function UserList() {
  const t = useTranslate();
  const describeAccess = useAccessDescriber();
  const { selectedId, openRecord } = useRecordNavigation(USERS.basePath);
  const { filters, isFiltered } = useUrlFilters('search', ...FILTER_NAMES);
  const addUser = () => openRecord(NEW_RECORD_ID);
  return (
    <RecordList
      query={usePagedQuery('/users', UserSchema, filters)}
      columns={[
        { label: t('common.name'), flex: 2, render: (user) => <UserIdentity user={user} /> },
        { label: t('users.role'), render: ({ role }) => t(`common.role.${role}`) },
        { label: t('users.access'), flex: 1.4, render: describeAccess },
        { label: t('common.status'), render: (user) => <UserStatusChip user={user} /> },
      ]}
      renderCard={(user) => (
        <RecordCard
          title={user.name}
          details={[t(`common.role.${user.role}`), describeAccess(user)]}
          trailing={<UserStatusChip user={user} />}
        />
      )}
      toolbar={<UserToolbar onInvite={addUser} />}
      empty={{
        icon: 'account-multiple-outline',
        title: t('users.empty'),
        action: { label: t('users.addFirst'), onPress: addUser },
      }}
      isFiltered={isFiltered}
      selectedId={selectedId}
      onPressItem={({ id }) => openRecord(id)}
    />
  );
}
