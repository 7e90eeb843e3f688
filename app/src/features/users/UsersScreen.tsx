import { UserSchema } from '@patrol/domain/schemas/users';
import { useTranslate } from '../../i18n/use-translate.ts';
import { ListDetailScreen } from '../../ui/ListDetailScreen.tsx';
import { USERS } from '../records/collections.ts';
import { RecordLoader } from '../records/RecordLoader.tsx';
import { UserForm } from './UserForm.tsx';
import { UserList } from './UserList.tsx';

export function UsersScreen() {
  const t = useTranslate();
  return (
    <ListDetailScreen
      basePath={USERS.basePath}
      listTitle={t('navigation.users')}
      detailTitle={t('users.person')}
      list={<UserList />}
      renderDetail={(id) => (
        <RecordLoader collection={USERS} schema={UserSchema} id={id}>
          {(user) => <UserForm user={user} />}
        </RecordLoader>
      )}
    />
  );
}
