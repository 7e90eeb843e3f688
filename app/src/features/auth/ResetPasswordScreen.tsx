import { PasswordResetSchema } from '@patrol/domain/schemas/auth';
import { useState } from 'react';
import { readNoContent } from '../../api/http-client.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { SubmitErrorBanner } from '../../ui/forms/SubmitErrorBanner.tsx';
import { useSchemaForm } from '../../ui/forms/use-schema-form.ts';
import { PublicScreen } from '../../ui/PublicScreen.tsx';
import { EmailInput } from './EmailInput.tsx';
import { returnToSignIn } from './return-to-sign-in.ts';
import { useSessionManager } from './use-session.ts';

export function ResetPasswordScreen() {
  const t = useTranslate();
  const { anonymousApi } = useSessionManager();
  const [isSent, setIsSent] = useState(false);
  const form = useSchemaForm({
    schema: PasswordResetSchema,
    defaultValues: { email: '' },
    async onSubmit(body) {
      setIsSent(false);
      await anonymousApi.sendRequest({ method: 'POST', path: '/auth/reset-password', body }, readNoContent);
      setIsSent(true);
    },
  });

  return (
    <PublicScreen title={t('auth.resetTitle')}>
      <EmailInput {...form.bindField('email')} />
      <SubmitErrorBanner form={form} />
      {isSent && <Banner tone="success" message={t('auth.resetSent')} />}
      <Button
        variant="primary"
        isLarge
        label={t('auth.sendLink')}
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
      <Button variant="text" label={t('auth.backToSignIn')} onPress={returnToSignIn} />
    </PublicScreen>
  );
}
