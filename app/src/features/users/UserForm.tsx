import { ROLES, type User, UserInputSchema } from '@patrol/domain/schemas/users';
import { toLanguageOption } from '../../i18n/language-option.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { FormBody } from '../../ui/forms/FormBody.tsx';
import { ChipInput } from '../../ui/inputs/ChipInput.tsx';
import { MultiRecordInput, RecordInput } from '../../ui/inputs/RecordInput.tsx';
import { NullableTextInput, TextInput } from '../../ui/inputs/TextInput.tsx';
import { useRecordNavigation } from '../../ui/record-navigation.ts';
import { useToast } from '../../ui/ToastProvider.tsx';
import { useProfile, useUserSession } from '../auth/use-session.ts';
import { getApiPath, USERS } from '../records/collections.ts';
import { FirstRecordPrompt } from '../records/FirstRecordPrompt.tsx';
import { useRecordEditor } from '../records/use-record-editor.ts';
import { UserActions } from './UserActions.tsx';
import { UserStatusBanner } from './UserStatusBanner.tsx';

export function UserForm({ user }: { user?: User }) {
  const t = useTranslate();
  const showToast = useToast();
  const { syncNow } = useUserSession();
  const { user: currentUser, organisation } = useProfile();
  const { closeRecord } = useRecordNavigation(USERS.basePath);
  const form = useRecordEditor({
    path: getApiPath(USERS, user?.id),
    schema: UserInputSchema,
    record: user,
    newValues: { name: '', email: '', role: 'guard', siteIds: [], language: organisation.languages[0] },
    async onSaved({ id }, { email }) {
      showToast(user ? t('common.saved') : t('users.invitationQueued', { email }));
      closeRecord();
      if (id === currentUser.id) await syncNow();
    },
  });
  const { role } = form.values;
  const isEmailFixed = user?.invitationStatus === 'accepted';

  return (
    <FormBody form={form} submitLabel={user ? undefined : t('users.sendInvitation')}>
      {user && <UserStatusBanner user={user} />}
      <TextInput label={t('common.name')} autoCapitalize="words" {...form.bindField('name')} />
      <TextInput
        label={t('users.email')}
        hint={t(isEmailFixed ? 'errors.email_fixed' : 'users.emailHint')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        isDisabled={isEmailFixed}
        {...form.bindField('email')}
      />
      <NullableTextInput label={t('users.phone')} inputMode="tel" {...form.bindField('phone')} />
      <ChipInput
        label={t('users.role')}
        hint={t(`users.roleHint.${role}`)}
        options={ROLES.map((value) => ({ value, label: t(`common.role.${value}`) }))}
        {...form.bindField('role')}
      />
      {(role === 'guard' || role === 'supervisor') && (
        <MultiRecordInput
          label={t('users.sites')}
          hint={t(`users.sitesHint.${role}`)}
          path="/sites"
          {...form.bindField('siteIds')}
        />
      )}
      {role === 'client' && <RecordInput label={t('common.client')} path="/clients" {...form.bindField('clientId')} />}
      {role === 'client' && <FirstRecordPrompt type="client" />}
      {organisation.languages.length > 1 && (
        <ChipInput
          label={t('common.language')}
          options={organisation.languages.map(toLanguageOption)}
          {...form.bindField('language')}
        />
      )}
      {user && <UserActions user={user} />}
    </FormBody>
  );
}
