import { getTimelineSteps } from '@patrol/domain/rules/event-timeline';
import { type EventDetail, EventDetailSchema, EventNoteSchema } from '@patrol/domain/schemas/events';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { useApi } from '../../queries/use-queries.ts';
import { Button } from '../../ui/Button.tsx';
import { useUnsavedChangesGuard } from '../../ui/forms/UnsavedChangesProvider.tsx';
import { useSchemaForm } from '../../ui/forms/use-schema-form.ts';
import { TextInput } from '../../ui/inputs/TextInput.tsx';
import { Column, Row } from '../../ui/Layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Panel } from '../../ui/Panel.tsx';
import type { StatusAppearance } from '../../ui/StatusChip.tsx';
import { Text } from '../../ui/Text.tsx';
import { EVENT_STATUS_APPEARANCES } from './appearances.ts';

const STEP_APPEARANCES = {
  report: { icon: 'file-document-edit-outline', tone: 'muted' },
  checkIn: { icon: 'login', tone: 'muted' },
  receive: { icon: 'cloud-check-outline', tone: 'muted' },
  escalate: { icon: 'arrow-up-bold-circle-outline', tone: 'danger' },
  acknowledge: EVENT_STATUS_APPEARANCES.acknowledged,
  annotate: { icon: 'note-text-outline', tone: 'muted' },
  close: EVENT_STATUS_APPEARANCES.closed,
  checkOut: { icon: 'logout', tone: 'muted' },
} satisfies Record<string, StatusAppearance>;

function NoteForm({ eventId }: { eventId: string }) {
  const t = useTranslate();
  const api = useApi();
  const form = useSchemaForm({
    schema: EventNoteSchema,
    defaultValues: { note: '' },
    async onSubmit(values) {
      await api.post(`/events/${eventId}/notes`, EventDetailSchema, values);
      form.resetForm();
    },
  });
  useUnsavedChangesGuard(form.hasUnsavedChanges);
  const field = form.bindField('note');
  return (
    <Column padding="lg" gap="sm">
      <TextInput label={t('events.handling.note')} multiline {...field} error={field.error ?? form.submitError} />
      <Row justify="flex-end">
        <Button label={t('events.handling.addNote')} isBusy={form.isSubmitting} onPress={form.submitForm} />
      </Row>
    </Column>
  );
}

export function EventTimeline({ event }: { event: EventDetail }) {
  const t = useTranslate();
  const { formatDateTime } = useFormatter();
  return (
    <Panel title={t('events.timeline.title')} isFlush>
      {getTimelineSteps(event).map(({ action, at, userName = '', note }, index) => (
        <ListRow
          key={index}
          {...STEP_APPEARANCES[action]}
          title={t(`events.timeline.${action}`, { name: userName })}
          subtitle={formatDateTime(at, event.timezone)}
        >
          {note ? <Text selectable>{note}</Text> : null}
        </ListRow>
      ))}
      <NoteForm eventId={event.id} />
    </Panel>
  );
}
