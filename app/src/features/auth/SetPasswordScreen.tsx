import { SetPasswordSchema } from '@patrol/domain/schemas/auth';
import { router, useLocalSearchParams } from 'expo-router';
import { readNoContent } from '../../api/http-client.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { SubmitErrorBanner } from '../../ui/forms/SubmitErrorBanner.tsx';
import { useSchemaForm } from '../../ui/forms/use-schema-form.ts';
import { PublicScreen } from '../../ui/PublicScreen.tsx';
import { useToast } from '../../ui/ToastProvider.tsx';
import { PasswordInput } from './PasswordInput.tsx';
import { returnToSignIn } from './return-to-sign-in.ts';
import { useSessionManager } from './use-session.ts';

function SetPasswordForm({ code }: { code: string }) {
  const t = useTranslate();
  const showToast = useToast();
  const sessionManager = useSessionManager();
  const form = useSchemaForm({
    schema: SetPasswordSchema,
    defaultValues: { code, password: '' },
    async onSubmit(body) {
      await sessionManager.anonymousApi.sendRequest(
        { method: 'POST', path: '/auth/set-password', body },
        readNoContent,
      );
      // The link may belong to someone other than the user who is signed in on this device.
      await sessionManager.signOut();
      showToast(t('auth.passwordSet'));
      returnToSignIn();
    },
  });

  return (
    <PublicScreen title={t('auth.setPassword')}>
      <PasswordInput
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint')}
        autoComplete="new-password"
        {...form.bindField('password')}
      />
      <SubmitErrorBanner form={form} />
      <Button
        variant="primary"
        isLarge
        label={t('auth.setPassword')}
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
      <Button variant="text" label={t('auth.requestNewLink')} onPress={() => router.push('/reset-password')} />
      <Button variant="text" label={t('auth.backToSignIn')} onPress={returnToSignIn} />
    </PublicScreen>
  );
}

export function SetPasswordScreen() {
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  // On a phone, a second link changes the code of the screen that is already open.
  return <SetPasswordForm key={code} code={code} />;
}
