import { useState } from 'react';
import { useAdapters } from '../../adapters/adapters.ts';
import { useSchemaForm } from '../../ui/forms/use-schema-form.ts';
import { navigateBack } from '../../ui/record-navigation.ts';
import { useToast } from '../../ui/ToastProvider.tsx';
import { useProfile } from '../auth/use-session.ts';
import { useLocationWatch } from '../location/use-location-watch.ts';
import { useGuardClient } from '../outbox/use-guard-client.ts';
import { useActiveShift } from '../patrol/use-local-shifts.ts';
import { type DraftValues, DraftValuesSchema, type EventDraft, saveDraft, submitDraft } from './drafts.ts';

export type DraftForm = ReturnType<typeof useDraftForm>;

/** A form that stores its draft with every change. `successMessage` is shown once the event is in the outbox. */
export function useDraftForm(draft: EventDraft, successMessage: string) {
  const showToast = useToast();
  const { clock } = useAdapters();
  const client = useGuardClient();
  const orgId = useProfile().organisation.id;
  const activeShiftId = useActiveShift()?.id;
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  useLocationWatch();

  const form = useSchemaForm({
    schema: DraftValuesSchema,
    defaultValues: draft.values,
    async onSubmit(values) {
      await submitDraft(client, { ...draft, values }, { orgId, activeShiftId, now: clock.getNow() });
      showToast(successMessage);
      navigateBack('/guard');
    },
  });

  function changeField(name: keyof DraftValues, value: unknown): void {
    form.setFieldValue(name, value);
    const values = { ...draft.values, ...form.values, [name]: value };
    const updatedAt = draft.shiftId === activeShiftId ? clock.getNow() : draft.updatedAt;
    saveDraft(client.store, { ...draft, values, updatedAt }).then(
      () => setHasSaveFailed(false),
      () => setHasSaveFailed(true),
    );
  }

  return {
    ...form,
    draftId: draft.id,
    hasSaveFailed,
    // On a small screen the category's own error is scrolled out of view.
    submitError: form.bindField('category').error ?? form.submitError,
    hasUnsavedChanges: hasSaveFailed && !form.isSubmitting,
    bindField: <Name extends keyof DraftValues>(name: Name) => ({
      ...form.bindField(name),
      onChange: (value: unknown) => changeField(name, value),
    }),
  };
}
