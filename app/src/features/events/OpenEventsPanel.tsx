import { describeAge } from '@patrol/domain/locales/describe';
import { getMinutesBetween, type Instant } from '@patrol/domain/rules/time';
import { type FieldEvent, OpenEventsSchema } from '@patrol/domain/schemas/events';
import { router } from 'expo-router';
import { Pressable, StyleSheet } from 'react-native';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useApiQuery } from '../../queries/use-queries.ts';
import { Button } from '../../ui/Button.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Column, Row } from '../../ui/Layout.tsx';
import { ListRow, RowFrame } from '../../ui/ListRow.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { QueryView } from '../../ui/States.tsx';
import { Text } from '../../ui/Text.tsx';
import { PRESSED_STYLE, SPACING, TARGET_SIZE } from '../../ui/theme.ts';
import { useNow } from '../../ui/use-now.ts';
import { AcknowledgeEventButton } from './AcknowledgeEventButton.tsx';
import { EVENT_TYPE_ICONS } from './appearances.ts';
import { describeEvent } from './describe-event.ts';
import { EventStatusChip, SeverityChip } from './EventChips.tsx';

function OpenEventRow({ event, now }: { event: FieldEvent; now: Instant }) {
  const t = useTranslate();
  const age = describeAge(t, getMinutesBetween(event.createdAt, now));
  return (
    <RowFrame>
      <Row fill wrap justify="flex-end">
        <Pressable
          role="button"
          onPress={() => router.push(`/events/${event.id}`)}
          style={({ pressed }) => [styles.summary, pressed && PRESSED_STYLE]}
        >
          <Icon name={EVENT_TYPE_ICONS[event.type]} color={event.isUrgent ? 'danger' : 'muted'} />
          <Column fill gap="none">
            <Row wrap style={styles.title}>
              <Text variant="strong">{describeEvent(t, event)}</Text>
              <SeverityChip event={event} />
            </Row>
            {event.text !== '' && <Text numberOfLines={1}>{event.text}</Text>}
            <Text variant="caption">{[event.siteName, event.reporterName, age].join(' · ')}</Text>
          </Column>
        </Pressable>
        {event.status === 'open' ? (
          <AcknowledgeEventButton eventId={event.id} variant={event.isUrgent ? 'primary' : 'secondary'} />
        ) : (
          <EventStatusChip event={event} />
        )}
      </Row>
    </RowFrame>
  );
}

export function OpenEventsPanel() {
  const t = useTranslate();
  const now = useNow();
  const query = useApiQuery('/events/open', OpenEventsSchema);
  const needsAction = query.data?.items.some(({ isUrgent, status }) => isUrgent && status === 'open');
  return (
    <Panel title={t('events.open.title')} tone={needsAction ? 'danger' : undefined} isFlush>
      <QueryView query={query}>
        {({ items, totalCount }) => (
          <>
            {totalCount === 0 && <ListRow icon="check-circle-outline" tone="success" title={t('events.open.empty')} />}
            {items.map((event) => (
              <OpenEventRow key={event.id} event={event} now={now} />
            ))}
            {totalCount > items.length && (
              <Button
                variant="text"
                label={t('events.showAll', { count: totalCount })}
                onPress={() => router.push('/events?status=unclosed')}
              />
            )}
          </>
        )}
      </QueryView>
    </Panel>
  );
}

const styles = StyleSheet.create({
  // Below this basis the button wraps onto a line of its own.
  summary: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 240,
    gap: SPACING.md,
    minHeight: TARGET_SIZE,
  },
  title: { rowGap: 0 },
});
