import { isUrgentEvent } from '@patrol/domain/rules/events';
import { useTranslate } from '../../i18n/use-translate.ts';
import { ChipInput } from '../../ui/inputs/ChipInput.tsx';
import { TextInput } from '../../ui/inputs/TextInput.tsx';
import type { EventDraft } from './drafts.ts';
import { DraftScreen } from './DraftScreen.tsx';
import { DraftFormBody } from './DraftFormBody.tsx';
import { useDraftForm } from './use-draft-form.ts';
import { useEventOptions } from './use-event-options.ts';

function ReportForm({ draft }: { draft: EventDraft }) {
  const t = useTranslate();
  const options = useEventOptions();
  const form = useDraftForm(draft, t('events.report.saved'));
  return (
    <DraftFormBody form={form} submitLabel={t('events.report.send')}>
      <ChipInput {...options.type} {...form.bindField('type')} />
      <ChipInput
        {...options.severity}
        {...form.bindField('severity')}
        hint={isUrgentEvent(form.values) ? t('events.report.urgentHint') : undefined}
      />
      {/* The one required choice comes last, so that a small screen cannot hide the preselected severity. */}
      <ChipInput {...options.category} {...form.bindField('category')} />
      <TextInput label={t('events.text')} multiline {...form.bindField('text')} />
    </DraftFormBody>
  );
}

export function ReportEventScreen() {
  const t = useTranslate();
  return (
    <DraftScreen title={t('events.report.title')} newDraftType="incident">
      {(draft) => <ReportForm draft={draft} />}
    </DraftScreen>
  );
}
