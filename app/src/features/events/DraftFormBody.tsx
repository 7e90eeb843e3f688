import { MAX_PHOTOS_PER_EVENT } from '@patrol/domain/limits';
import type { PropsWithChildren } from 'react';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { FormBody } from '../../ui/forms/FormBody.tsx';
import { Row } from '../../ui/Layout.tsx';
import { navigateBack } from '../../ui/record-navigation.ts';
import { Text } from '../../ui/Text.tsx';
import { useLocalRows } from '../outbox/use-guard-client.ts';
import { PhotoInput } from '../photos/PhotoInput.tsx';
import { draftTable } from './drafts.ts';
import { useDiscardDraft } from './use-discard-draft.ts';
import type { DraftForm } from './use-draft-form.ts';

interface DraftFormBodyProps {
  form: DraftForm;
  submitLabel: string;
}

function DraftStatus({ draftId, hasSaveFailed }: { draftId: string; hasSaveFailed: boolean }) {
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

/** The FormBody of a useDraftForm: its fields, `children`, followed by the photos and the draft's status. */
export function DraftFormBody({ form, submitLabel, children }: PropsWithChildren<DraftFormBodyProps>) {
  return (
    <FormBody form={form} submitLabel={submitLabel} isLarge>
      {children}
      <PhotoInput
        photoIds={form.values.photoIds}
        onChange={form.bindField('photoIds').onChange}
        maxCount={MAX_PHOTOS_PER_EVENT}
      />
      <DraftStatus draftId={form.draftId} hasSaveFailed={form.hasSaveFailed} />
    </FormBody>
  );
}
