import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button, type ButtonProps, ButtonRow } from '../Button.tsx';
import { DoubleTapSafeButton } from '../DoubleTapSafeButton.tsx';
import { ScreenBody } from '../Screen.tsx';
import { SubmitErrorBanner } from './SubmitErrorBanner.tsx';
import { useUnsavedChangesGuard } from './UnsavedChangesProvider.tsx';
import type { FormStatus } from './use-schema-form.ts';

interface FormBodyProps {
  form: FormStatus;
  submitLabel?: string;
  /** Buttons beside the submit button, such as Cancel. */
  secondaryActions?: ReactNode;
  /** A full-width, 64 dp submit button, for a guard's screen. */
  isLarge?: boolean;
}

/** A ScreenBody for a form: the fields scroll, and the error and the submit button stay in view. */
export function FormBody({ form, submitLabel, secondaryActions, isLarge, children }: PropsWithChildren<FormBodyProps>) {
  const t = useTranslate();
  useUnsavedChangesGuard(form.hasUnsavedChanges);
  const submitProps: ButtonProps = {
    variant: 'primary',
    label: submitLabel ?? t('common.save'),
    isBusy: form.isSubmitting,
    onPress: form.submitForm,
  };
  return (
    <ScreenBody
      footer={
        <>
          <SubmitErrorBanner form={form} isPinned />
          {isLarge ? (
            <DoubleTapSafeButton isLarge {...submitProps} />
          ) : (
            <ButtonRow justify="flex-end">
              {secondaryActions}
              <Button {...submitProps} />
            </ButtonRow>
          )}
        </>
      }
    >
      {children}
    </ScreenBody>
  );
}
