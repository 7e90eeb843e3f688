import { type PropsWithChildren, useState } from 'react';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Banner } from '../Banner.tsx';
import { Button, type ButtonProps } from '../Button.tsx';
import { Dialog } from '../Dialog.tsx';
import { SubmitErrorBanner } from './SubmitErrorBanner.tsx';
import type { FormStatus } from './use-schema-form.ts';

interface FormDialogProps {
  title: string;
  form: FormStatus;
  submitLabel: string;
  submitVariant?: ButtonProps['variant'];
  cancelLabel?: string;
  onClose(): void;
}

/** A short form in a dialog. Escape or a tap beside it asks before discarding what was typed. */
export function FormDialog({
  title,
  form,
  submitLabel,
  submitVariant = 'primary',
  cancelLabel,
  onClose,
  children,
}: PropsWithChildren<FormDialogProps>) {
  const t = useTranslate();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function submitForm(): Promise<void> {
    setIsConfirmingDiscard(false);
    return form.submitForm();
  }

  const discardBanner = isConfirmingDiscard && (
    <Banner
      tone="warning"
      message={t('common.discardTitle')}
      action={{ label: t('common.discard'), onPress: onClose }}
    />
  );
  const errorBanner = form.submitError && <SubmitErrorBanner form={form} />;
  return (
    <Dialog
      title={title}
      onClose={form.hasUnsavedChanges ? () => setIsConfirmingDiscard(true) : onClose}
      banner={discardBanner || errorBanner}
      actions={
        <>
          <Button label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
          <Button variant={submitVariant} label={submitLabel} isBusy={form.isSubmitting} onPress={submitForm} />
        </>
      }
    >
      {children}
    </Dialog>
  );
}
