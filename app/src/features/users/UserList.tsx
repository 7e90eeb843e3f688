import { ClientSchema } from '@patrol/domain/schemas/clients';
import { SiteSchema } from '@patrol/domain/schemas/sites';
import { ROLES, type User, UserSchema } from '@patrol/domain/schemas/users';
import { router } from 'expo-router';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useAllItems, usePagedQuery } from '../../queries/use-queries.ts';
import { Button } from '../../ui/Button.tsx';
import { ListExportButton } from '../../ui/DownloadButton.tsx';
import { RecordInput } from '../../ui/inputs/RecordInput.tsx';
import { SearchInput } from '../../ui/inputs/SearchInput.tsx';
import { SelectInput } from '../../ui/inputs/SelectInput.tsx';
import { Column, Row } from '../../ui/Layout.tsx';
import { NEW_RECORD_ID, useRecordNavigation } from '../../ui/ListDetailScreen.tsx';
import { RecordList } from '../../ui/RecordList.tsx';
import { Text } from '../../ui/Text.tsx';
import { useIsAtLeast } from '../../ui/theme.ts';
import { useUrlFilters } from '../../ui/use-url-filters.ts';
import { SecondaryControls } from './SecondaryControls.tsx';
import { UserStatusChip } from './UserStatusChip.tsx';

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

export function UserList() {
  const t = useTranslate();
  const describeAccess = useAccessDescriber();
  const { selectedId, openRecord } = useRecordNavigation('/users');
  const { filters, isFiltered, setFilters } = useUrlFilters('search', 'role', 'siteId', 'active');
  const addUser = () => openRecord(NEW_RECORD_ID);
  const isWide = useIsAtLeast('desktop') && selectedId === undefined;
  const inviteButton = <Button variant="primary" icon="plus" label={t('users.invite')} onPress={addUser} />;
  const filterProps = { isInline: true, nullLabel: t('common.all') };
  return (
    <RecordList
      query={usePagedQuery('/users', UserSchema, filters)}
      columns={[
        { label: t('common.name'), flex: 1.6, render: (user) => <UserIdentity user={user} /> },
        { label: t('users.role'), render: ({ role }) => t(`common.role.${role}`) },
        { label: t('users.access'), flex: 1.4, render: describeAccess },
        { label: t('common.status'), render: (user) => <UserStatusChip user={user} /> },
      ]}
      renderCard={(user) => (
        <>
          <Row wrap justify="space-between">
            <Text variant="strong">{user.name}</Text>
            <UserStatusChip user={user} />
          </Row>
          <Text variant="caption">{`${t(`common.role.${user.role}`)} · ${describeAccess(user)}`}</Text>
        </>
      )}
      toolbar={
        <>
          <SearchInput value={filters.search} onChange={(search) => setFilters({ search })} />
          {!isWide && inviteButton}
          <SecondaryControls isWide={isWide} isInitiallyExpanded={isFiltered}>
            <SelectInput
              {...filterProps}
              label={t('users.role')}
              options={ROLES.map((value) => ({ value, label: t(`common.role.${value}`) }))}
              value={filters.role}
              onChange={(role) => setFilters({ role })}
            />
            <RecordInput
              {...filterProps}
              label={t('common.site')}
              path="/sites"
              value={filters.siteId}
              onChange={(siteId) => setFilters({ siteId })}
            />
            <SelectInput
              {...filterProps}
              label={t('common.status')}
              options={[
                { value: 'true', label: t('users.status.accepted') },
                { value: 'false', label: t('users.status.deactivated') },
              ]}
              value={filters.active}
              onChange={(active) => setFilters({ active })}
            />
            <Button
              icon="table-arrow-up"
              label={t('users.import')}
              onPress={() => router.push('/import?collection=users')}
            />
            <ListExportButton collection="users" query={filters} />
          </SecondaryControls>
          {isWide && inviteButton}
        </>
      }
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
