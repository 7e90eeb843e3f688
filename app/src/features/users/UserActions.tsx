import { type User, UserSchema } from '@patrol/domain/schemas/users';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useApi } from '../../queries/use-queries.ts';
import { Button, ButtonRow } from '../../ui/Button.tsx';
import { useConfirm } from '../../ui/ConfirmProvider.tsx';
import { DeleteButton } from '../../ui/DeleteButton.tsx';
import { LinkRow } from '../../ui/forms/LinkRow.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { useRecordNavigation } from '../../ui/record-navigation.ts';
import { useToast } from '../../ui/ToastProvider.tsx';
import { useAction } from '../../ui/use-action.ts';
import { USERS } from '../records/collections.ts';

export function UserActions({ user }: { user: User }) {
  const { id, name, version } = user;
  const t = useTranslate();
  const api = useApi();
  const showToast = useToast();
  const requestConfirmation = useConfirm();
  const { closeRecord } = useRecordNavigation(USERS.basePath);

  function confirmAction(action: 'deactivate' | 'delete'): Promise<boolean> {
    return requestConfirmation({
      title: t(`users.${action}Title`, { name }),
      message: t(`users.${action}Message`),
      confirmLabel: t(`users.${action}Confirm`),
      isDestructive: true,
    });
  }

  const [toggleActive, isToggling] = useAction(async () => {
    if (user.active && !(await confirmAction('deactivate'))) return;
    await api.patch(`/users/${id}`, UserSchema, { active: !user.active, version });
    showToast(t(user.active ? 'users.deactivated' : 'users.reactivated', { name }));
    closeRecord();
  });

  const [deleteUser, isDeleting] = useAction(async () => {
    if (!(await confirmAction('delete'))) return;
    await api.delete(`/users/${id}`);
    showToast(t('users.deleted', { name }));
    closeRecord();
  });

  return (
    <>
      <Panel isFlush>
        <LinkRow icon="history" title={t('users.showActivity')} url={`/activity-log?userId=${id}`} />
        <LinkRow icon="shield-account-outline" title={t('users.personalData')} url={`/privacy?userId=${id}`} />
      </Panel>
      <ButtonRow>
        <Button
          icon={user.active ? 'account-off-outline' : 'account-check-outline'}
          label={t(user.active ? 'users.deactivate' : 'users.reactivate')}
          isBusy={isToggling}
          onPress={toggleActive}
        />
        <DeleteButton isBusy={isDeleting} onPress={deleteUser} />
      </ButtonRow>
    </>
  );
}
