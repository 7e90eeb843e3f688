import { type Alert, AlertResolutionSchema, AlertSchema } from '@patrol/domain/schemas/alerts';
import { useState } from 'react';
import { ResponseError } from '../../app-error.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useApi } from '../../queries/use-queries.ts';
import { Button, IconButton } from '../../ui/Button.tsx';
import { FormDialog } from '../../ui/forms/FormDialog.tsx';
import { useSchemaForm } from '../../ui/forms/use-schema-form.ts';
import { TextInput } from '../../ui/inputs/TextInput.tsx';
import { useToast } from '../../ui/ToastProvider.tsx';
import { useAction } from '../../ui/use-action.ts';
import { usePhoneCall } from '../../ui/use-phone-call.ts';
import { isUnresolvedSos } from './appearances.ts';

/** Returns a handler for a catch clause. It names the colleague who was first, and rethrows any other error. */
function useConflictHandler(): (error: unknown) => void {
  const t = useTranslate();
  const showToast = useToast();
  return (error) => {
    if (!(error instanceof ResponseError) || typeof error.body.handledByName !== 'string') throw error;
    const key = error.code === 'alert_already_resolved' ? 'resolvedFirst' : 'acknowledgedFirst';
    showToast(t(`safety.alerts.${key}`, { name: error.body.handledByName }), 'warning');
  };
}

export function CallGuardButton({ alert, isCompact }: { alert: Alert; isCompact?: boolean }) {
  const t = useTranslate();
  const callPhone = usePhoneCall();
  const { guardPhone } = alert;
  if (guardPhone === null) return null;
  const action = { label: t('safety.alerts.callGuard'), onPress: () => callPhone(guardPhone) };
  if (isCompact) return <IconButton icon="phone" color={isUnresolvedSos(alert) ? 'onAlarm' : 'info'} {...action} />;
  return <Button icon="phone" {...action} />;
}

export function AcknowledgeAlertButton({ alert }: { alert: Alert }) {
  const t = useTranslate();
  const api = useApi();
  const handleConflict = useConflictHandler();
  const [acknowledgeAlert, isBusy] = useAction(() =>
    api.post(`/alerts/${alert.id}/acknowledge`, AlertSchema, {}).catch(handleConflict),
  );
  if (alert.status !== 'open') return null;
  return <Button variant="primary" label={t('safety.alerts.acknowledge')} isBusy={isBusy} onPress={acknowledgeAlert} />;
}

function ResolveDialog({ alert, onClose }: { alert: Alert; onClose(): void }) {
  const t = useTranslate();
  const api = useApi();
  const handleConflict = useConflictHandler();
  const form = useSchemaForm({
    schema: AlertResolutionSchema,
    defaultValues: { note: '', sosCount: alert.sosCount },
    async onSubmit(values): Promise<void> {
      // The server rejects one attempt after a further SOS. Its message is the warning, and the note is kept.
      form.setFieldValue('sosCount', alert.sosCount);
      await api.post(`/alerts/${alert.id}/resolve`, AlertSchema, values).catch(handleConflict);
      onClose();
    },
  });
  return (
    <FormDialog
      title={t('safety.alerts.resolveTitle')}
      form={form}
      submitLabel={t('safety.alerts.resolveTitle')}
      onClose={onClose}
    >
      <TextInput
        label={t('safety.alerts.note')}
        hint={alert.type === 'sos' ? undefined : t('safety.alerts.noteOptional')}
        multiline
        autoFocus
        {...form.bindField('note')}
      />
    </FormDialog>
  );
}

export function ResolveAlertButton({ alert }: { alert: Alert }) {
  const t = useTranslate();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      {alert.status !== 'resolved' && (
        <Button icon="check" label={t('safety.alerts.resolve')} onPress={() => setIsDialogOpen(true)} />
      )}
      {isDialogOpen && <ResolveDialog alert={alert} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
