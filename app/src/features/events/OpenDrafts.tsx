import { router } from 'expo-router';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { Column, Row } from '../../ui/Layout.tsx';
import { RowFrame } from '../../ui/ListRow.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { Text } from '../../ui/Text.tsx';
import { useLocalRows } from '../outbox/use-guard-client.ts';
import { describeEvent } from './describe-event.ts';
import { draftTable, type EventDraft } from './drafts.ts';
import { useDiscardDraft } from './use-discard-draft.ts';

export function useOpenDraftCount(): number {
  return useLocalRows(draftTable).length;
}

function DraftRow({ draft: { id, values } }: { draft: EventDraft }) {
  const t = useTranslate();
  const discardDraft = useDiscardDraft(id);
  const pathname = values.type === 'visit' ? '/guard/check-in' : '/guard/report';
  return (
    <RowFrame>
      <Column fill gap="sm">
        <Column gap="none">
          <Text variant="strong">{describeEvent(t, values)}</Text>
          {values.text !== '' && (
            <Text variant="caption" numberOfLines={2}>
              {values.text}
            </Text>
          )}
        </Column>
        <Row wrap justify="flex-end">
          <Button variant="text" label={t('events.draft.discard')} onPress={discardDraft} />
          <Button label={t('common.continue')} onPress={() => router.navigate({ pathname, params: { draftId: id } })} />
        </Row>
      </Column>
    </RowFrame>
  );
}

/** Every draft of this guard, including one that a shift left behind when it ended automatically. */
export function OpenDrafts() {
  const t = useTranslate();
  const drafts = useLocalRows(draftTable);
  if (drafts.length === 0) return null;
  return (
    <Panel title={t('events.draft.title')} tone="warning" isFlush>
      {drafts.map((draft) => (
        <DraftRow key={draft.id} draft={draft} />
      ))}
    </Panel>
  );
}
