import type { ShiftDetail } from '@patrol/domain/schemas/shifts';
import { type ComponentType, useState } from 'react';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useApi } from '../../queries/use-queries.ts';
import { Button, ButtonRow } from '../../ui/Button.tsx';
import { useConfirm } from '../../ui/ConfirmProvider.tsx';
import { useRecordNavigation } from '../../ui/ListDetailScreen.tsx';
import { useToast } from '../../ui/ToastProvider.tsx';
import { useAction } from '../../ui/use-action.ts';
import { CorrectTimesDialog } from './CorrectTimesDialog.tsx';
import { CancelShiftDialog, ChangeShiftDialog, ReassignShiftDialog, type ShiftDialogProps } from './ShiftDialogs.tsx';

interface OpenDialog {
  Component: ComponentType<ShiftDialogProps>;
  shift: ShiftDetail;
}

function DeleteShiftButton({ shiftId }: { shiftId: string }) {
  const t = useTranslate();
  const api = useApi();
  const showToast = useToast();
  const requestConfirmation = useConfirm();
  const { closeRecord } = useRecordNavigation('/shifts');
  const [deleteShift] = useAction(async () => {
    const question = { title: t('roster.deleteTitle'), message: t('roster.deleteMessage') };
    if (!(await requestConfirmation({ ...question, confirmLabel: t('roster.delete'), isDestructive: true }))) return;
    await api.delete(`/shifts/${shiftId}`);
    showToast(t('roster.deleted'));
    closeRecord();
  });
  return <Button variant="danger" icon="trash-can-outline" label={t('common.delete')} onPress={deleteShift} />;
}

export function ShiftActions({ shift }: { shift: ShiftDetail }) {
  const t = useTranslate();
  const showToast = useToast();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const openDialog = (Component: OpenDialog['Component']) => setDialog({ Component, shift });
  const hasStarted = shift.actualStart !== null;
  if (shift.cancelledAt !== null && dialog === null) return null;

  function finishDialog(message: string) {
    setDialog(null);
    showToast(message);
  }

  const buttons = (
    <ButtonRow>
      {!hasStarted && (
        <Button
          variant={shift.guardId === null ? 'primary' : 'secondary'}
          icon="account-switch-outline"
          label={t(shift.guardId === null ? 'roster.assign' : 'roster.reassign')}
          onPress={() => openDialog(ReassignShiftDialog)}
        />
      )}
      <Button icon="calendar-edit" label={t('roster.change')} onPress={() => openDialog(ChangeShiftDialog)} />
      {shift.status !== 'planned' && shift.guardId !== null && (
        <Button icon="clock-edit-outline" label={t('roster.correct')} onPress={() => openDialog(CorrectTimesDialog)} />
      )}
      {!hasStarted && (
        <Button
          variant="danger"
          icon="cancel"
          label={t('roster.cancel')}
          onPress={() => openDialog(CancelShiftDialog)}
        />
      )}
      {shift.status === 'planned' && shift.lastRecordAt === null && <DeleteShiftButton shiftId={shift.id} />}
    </ButtonRow>
  );
  return (
    <>
      {buttons}
      {dialog && <dialog.Component shift={dialog.shift} onSaved={finishDialog} onClose={() => setDialog(null)} />}
    </>
  );
}
