import { describeAge } from '@patrol/domain/locales/describe';
import { getMinutesBetween } from '@patrol/domain/rules/time';
import type { FieldEvent } from '@patrol/domain/schemas/events';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Icon } from '../../ui/Icon.tsx';
import { Column, Row } from '../../ui/Layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { useNow } from '../../ui/use-now.ts';
import { HandlingRow } from '../handling/HandlingRow.tsx';
import { AcknowledgeEventButton } from './AcknowledgeEventButton.tsx';
import { EVENT_TYPE_ICONS } from './appearances.ts';
import { describeEvent } from './describe-event.ts';
import { EventStatusChip, SeverityChip } from './EventChips.tsx';

export function OpenEventRow({ event }: { event: FieldEvent }) {
  const t = useTranslate();
  const age = describeAge(t, getMinutesBetween(event.createdAt, useNow()));
  const action =
    event.status === 'open' ? (
      <AcknowledgeEventButton eventId={event.id} isPrimary={event.isUrgent} />
    ) : (
      <EventStatusChip event={event} />
    );
  return (
    <HandlingRow path={`/events/${event.id}`} actions={action}>
      <Row gap="md" align="flex-start">
        <Icon name={EVENT_TYPE_ICONS[event.type]} color={event.isUrgent ? 'danger' : 'muted'} size={24} />
        <Column fill gap="xs">
          <Column gap="none">
            <Text variant="strong">{`${describeEvent(t, event)} · ${event.siteName}`}</Text>
            {event.text !== '' && <Text numberOfLines={2}>{event.text}</Text>}
          </Column>
          <Row wrap>
            <SeverityChip event={event} />
            <Text variant="caption">{`${event.reporterName} · ${age}`}</Text>
          </Row>
        </Column>
      </Row>
    </HandlingRow>
  );
}
