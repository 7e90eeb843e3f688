import { useTranslate } from '../../i18n/use-translate.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { Row } from '../../ui/Layout.tsx';
import { navigateBack } from '../../ui/record-navigation.ts';
import { Text } from '../../ui/Text.tsx';
import { useLocalRows } from '../outbox/use-guard-client.ts';
import { draftTable } from './drafts.ts';
import { useDiscardDraft } from './use-discard-draft.ts';

export function DraftStatus({ draftId, hasSaveFailed }: { draftId: string; hasSaveFailed: boolean }) {
  const t = useTranslate();
  const isStored = useLocalRows(draftTable).some(({ id }) => id === draftId);
  const discardDraft = useDiscardDraft(draftId, () => navigateBack('/guard'));
  if (hasSaveFailed) return <Banner tone="danger" message={t('errors.storage_failed')} />;
  if (!isStored) return null;
  return (
    <Row wrap justify="space-between">
      <Text variant="caption">{t('events.draft.saved')}</Text>
      <Button variant="text" label={t('events.draft.discard')} onPress={discardDraft} />
    </Row>
  );
}
