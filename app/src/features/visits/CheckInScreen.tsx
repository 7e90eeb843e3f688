import { useTranslate } from '../../i18n/use-translate.ts';
import { NullableTextInput, TextInput } from '../../ui/inputs/TextInput.tsx';
import type { EventDraft } from '../events/drafts.ts';
import { DraftScreen } from '../events/DraftScreen.tsx';
import { DraftFormBody } from '../events/DraftFormBody.tsx';
import { useDraftForm } from '../events/use-draft-form.ts';

function CheckInForm({ draft }: { draft: EventDraft }) {
  const t = useTranslate();
  const form = useDraftForm(draft, t('events.visit.checkedIn'));
  return (
    <DraftFormBody form={form} submitLabel={t('events.visit.checkIn')}>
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
    </DraftFormBody>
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
