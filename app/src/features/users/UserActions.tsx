import { type User, UserSchema } from '@patrol/domain/schemas/users';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useApi } from '../../queries/use-queries.ts';
import { Button, ButtonRow } from '../../ui/Button.tsx';
import type { Confirmation } from '../../ui/ConfirmProvider.tsx';
import { DeleteButton } from '../../ui/DeleteButton.tsx';
import { LinkRow } from '../../ui/forms/LinkRow.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { useRecordNavigation } from '../../ui/record-navigation.ts';
import { useToast } from '../../ui/ToastProvider.tsx';
import { useAction } from '../../ui/use-action.ts';
import { useConfirmedAction } from '../../ui/use-confirmed-action.ts';
import { getApiPath, USERS } from '../records/collections.ts';

export function UserActions({ user }: { user: User }) {
  const { id, name, version } = user;
  const t = useTranslate();
  const api = useApi();
  const showToast = useToast();
  const { closeRecord, closeDeletedRecord } = useRecordNavigation(USERS.basePath);
  const path = getApiPath(USERS, id);

  function buildConfirmation(action: 'deactivate' | 'delete'): Confirmation {
    return {
      title: t(`users.${action}Title`, { name }),
      message: t(`users.${action}Message`),
      confirmLabel: t(`users.${action}Confirm`),
      isDestructive: true,
    };
  }

  async function setActive(active: boolean): Promise<void> {
    await api.patch(path, UserSchema, { active, version });
    showToast(t(active ? 'users.reactivated' : 'users.deactivated', { name }));
    closeRecord();
  }

  const [deactivateUser, isDeactivating] = useConfirmedAction(buildConfirmation('deactivate'), () => setActive(false));
  const [reactivateUser, isReactivating] = useAction(() => setActive(true));
  const [deleteUser, isDeleting] = useConfirmedAction(buildConfirmation('delete'), async () => {
    await api.delete(path);
    showToast(t('users.deleted', { name }));
    closeDeletedRecord();
  });

  return (
    <>
      <Panel isFlush>
        <LinkRow icon="history" title={t('users.showActivity')} url={`/activity-log?userId=${id}`} />
        <LinkRow icon="shield-account-outline" title={t('users.personalData')} url={`/privacy?userId=${id}`} />
      </Panel>
      <ButtonRow>
        {user.active ? (
          <Button
            icon="account-off-outline"
            label={t('users.deactivate')}
            isBusy={isDeactivating}
            onPress={deactivateUser}
          />
        ) : (
          <Button
            icon="account-check-outline"
            label={t('users.reactivate')}
            isBusy={isReactivating}
            onPress={reactivateUser}
          />
        )}
        <DeleteButton isBusy={isDeleting} onPress={deleteUser} />
      </ButtonRow>
    </>
  );
}
