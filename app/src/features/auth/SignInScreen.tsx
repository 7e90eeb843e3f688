import { LoginSchema } from '@patrol/domain/schemas/auth';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { AppError, getErrorCode } from '../../app-error.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { HomeRedirect } from '../../navigation/HomeRedirect.tsx';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { SubmitErrorBanner } from '../../ui/forms/SubmitErrorBanner.tsx';
import { useSchemaForm } from '../../ui/forms/use-schema-form.ts';
import { PublicScreen } from '../../ui/PublicScreen.tsx';
import { EmailInput } from './EmailInput.tsx';
import { PasswordInput } from './PasswordInput.tsx';
import { useSessionManager, useSessionState } from './use-session.ts';

/** Keeps `next` from leading to another host. */
const INTERNAL_PATH = /^(\/[\w-]+)+(\?.*)?$/;

function throwSignInError(error: unknown): never {
  const isUnavailable = ['network_error', 'internal_error'].includes(getErrorCode(error));
  throw isUnavailable ? new AppError('sign_in_unavailable', String(error)) : error;
}

export function SignInScreen() {
  const t = useTranslate();
  const sessionManager = useSessionManager();
  const state = useSessionState();
  const { next = '' } = useLocalSearchParams<{ next?: string }>();
  const form = useSchemaForm({
    schema: LoginSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: ({ email, password }) => sessionManager.signIn(email, password).catch(throwSignInError),
  });

  if (state.type === 'signedIn') return INTERNAL_PATH.test(next) ? <Redirect href={next} /> : <HomeRedirect />;
  const reason = state.type === 'signedOut' ? state.reason : 'none';
  return (
    <PublicScreen title={t('auth.signIn')}>
      {reason === 'noOrganisation' && (
        <Banner tone="warning" icon="account-lock-outline" message={t('auth.noOrganisation')} />
      )}
      {reason === 'sessionRejected' && <Banner tone="info" message={t('auth.sessionEnded')} />}
      <EmailInput
        {...form.bindField('email')}
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.focusField('password')}
      />
      <PasswordInput label={t('auth.password')} autoComplete="current-password" {...form.bindField('password')} />
      <SubmitErrorBanner form={form} />
      <Button variant="primary" isLarge label={t('auth.signIn')} isBusy={form.isSubmitting} onPress={form.submitForm} />
      <Button variant="text" label={t('auth.forgotPassword')} onPress={() => router.push('/reset-password')} />
    </PublicScreen>
  );
}
