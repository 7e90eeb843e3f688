import type { ShiftDetail } from '@patrol/domain/schemas/shifts';
import { type ComponentType, useState } from 'react';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useApi } from '../../queries/use-queries.ts';
import { Button, ButtonRow } from '../../ui/Button.tsx';
import { DeleteButton } from '../../ui/DeleteButton.tsx';
import { useRecordNavigation } from '../../ui/record-navigation.ts';
import { useToast } from '../../ui/ToastProvider.tsx';
import { useConfirmedAction } from '../../ui/use-confirmed-action.ts';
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
  const { closeRecord } = useRecordNavigation('/shifts');
  const confirmation = {
    title: t('roster.deleteTitle'),
    message: t('roster.deleteMessage'),
    confirmLabel: t('roster.delete'),
    isDestructive: true,
  };
  const [deleteShift, isDeleting] = useConfirmedAction(confirmation, async () => {
    await api.delete(`/shifts/${shiftId}`);
    showToast(t('roster.deleted'));
    closeRecord();
  });
  return <DeleteButton isBusy={isDeleting} onPress={deleteShift} />;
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

  return (
    <>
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
          <Button
            icon="clock-edit-outline"
            label={t('roster.correct')}
            onPress={() => openDialog(CorrectTimesDialog)}
          />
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
      {dialog && <dialog.Component shift={dialog.shift} onSaved={finishDialog} onClose={() => setDialog(null)} />}
    </>
  );
}
