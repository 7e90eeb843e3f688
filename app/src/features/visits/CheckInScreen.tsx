import { MAX_PHOTOS_PER_EVENT } from '@patrol/domain/limits';
import { useTranslate } from '../../i18n/use-translate.ts';
import { FormBody } from '../../ui/forms/FormBody.tsx';
import { NullableTextInput, TextInput } from '../../ui/inputs/TextInput.tsx';
import type { EventDraft } from '../events/drafts.ts';
import { DraftScreen } from '../events/DraftScreen.tsx';
import { DraftStatus } from '../events/DraftStatus.tsx';
import { useDraftForm } from '../events/use-draft-form.ts';
import { PhotoInput } from '../photos/PhotoInput.tsx';

function CheckInForm({ draft }: { draft: EventDraft }) {
  const t = useTranslate();
  const form = useDraftForm(draft, t('events.visit.checkedIn'));
  return (
    <FormBody form={form} submitLabel={t('events.visit.checkIn')} isLarge>
      <NullableTextInput
        label={t('events.visit.name')}
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        {...form.bindField('visitorName')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.focusField('text')}
      />
      <TextInput label={t('events.visit.details')} multiline {...form.bindField('text')} />
      <PhotoInput
        photoIds={form.values.photoIds}
        onChange={form.bindField('photoIds').onChange}
        maxCount={MAX_PHOTOS_PER_EVENT}
      />
      <DraftStatus draftId={draft.id} hasSaveFailed={form.hasSaveFailed} />
    </FormBody>
  );
}

export function CheckInScreen() {
  const t = useTranslate();
  return (
    <DraftScreen title={t('events.visit.checkInTitle')} newDraftType="visit">
      {(draft) => <CheckInForm draft={draft} />}
    </DraftScreen>
  );
}
