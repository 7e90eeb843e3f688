import { Fragment, type PropsWithChildren, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button, type ButtonProps } from '../Button.tsx';
import { Dialog, type DialogProps } from '../Dialog.tsx';
import { DoubleTapSafeButton } from '../DoubleTapSafeButton.tsx';
import { Column } from '../Layout.tsx';
import { Text } from '../Text.tsx';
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
  const returnToForm = () => setIsConfirmingDiscard(false);

  // The keys keep the focus from staying on a button whose meaning changes.
  const formProps: DialogProps = {
    title,
    onClose: form.hasUnsavedChanges ? () => setIsConfirmingDiscard(true) : onClose,
    banner: <SubmitErrorBanner form={form} />,
    actions: (
      <Fragment key="form">
        <DoubleTapSafeButton label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
        <DoubleTapSafeButton
          variant={submitVariant}
          label={submitLabel}
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
        />
      </Fragment>
    ),
  };
  // The question takes the place of the form, because iOS does not show ConfirmProvider's modal above this one.
  const questionProps: DialogProps = {
    title: t('common.discardTitle'),
    onClose: returnToForm,
    actions: (
      <Fragment key="question">
        <Button label={t('common.cancel')} onPress={returnToForm} />
        <DoubleTapSafeButton variant="alarm" label={t('common.discard')} onPress={onClose} />
      </Fragment>
    ),
  };
  return (
    <Dialog {...(isConfirmingDiscard ? questionProps : formProps)}>
      {isConfirmingDiscard && <Text role="alert">{t('common.discardMessage')}</Text>}
      <Column gap="lg" style={isConfirmingDiscard && styles.hidden}>
        {children}
      </Column>
    </Dialog>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
