import { UserSchema } from '@patrol/domain/schemas/users';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useApiQuery } from '../../queries/use-queries.ts';
import { ListDetailScreen, NEW_RECORD_ID } from '../../ui/ListDetailScreen.tsx';
import { QueryView } from '../../ui/States.tsx';
import { UserForm } from './UserForm.tsx';
import { UserList } from './UserList.tsx';

function UserDetail({ id }: { id: string }) {
  return <QueryView query={useApiQuery(`/users/${id}`, UserSchema)}>{(user) => <UserForm user={user} />}</QueryView>;
}

export function UsersScreen() {
  const t = useTranslate();
  return (
    <ListDetailScreen
      basePath="/users"
      listTitle={t('navigation.users')}
      detailTitle={t('users.person')}
      list={<UserList />}
      renderDetail={(id) => (id === NEW_RECORD_ID ? <UserForm /> : <UserDetail id={id} />)}
    />
  );
}
