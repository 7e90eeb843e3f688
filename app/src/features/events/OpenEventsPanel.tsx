import type { OpenEvents } from '@patrol/domain/schemas/events';
import { router } from 'expo-router';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { OpenEventRow } from './OpenEventRow.tsx';

export function OpenEventsPanel({ items, totalCount }: OpenEvents) {
  const t = useTranslate();
  return (
    <Panel title={t('events.open.title')} tone={items.some(({ isUrgent }) => isUrgent) ? 'danger' : undefined} isFlush>
      {totalCount === 0 && <ListRow icon="check-circle-outline" tone="success" title={t('events.open.empty')} />}
      {items.map((event) => (
        <OpenEventRow key={event.id} event={event} />
      ))}
      {totalCount > items.length && (
        <Button
          variant="text"
          label={t('events.showAll', { count: totalCount })}
          onPress={() => router.push('/events?status=unclosed')}
        />
      )}
    </Panel>
  );
}
