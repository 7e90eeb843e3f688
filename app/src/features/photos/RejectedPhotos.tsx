import { describeErrorCode } from '@patrol/domain/locales/describe';
import { useAdapters } from '../../adapters/adapters.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import {
  deletePhotos,
  isUploadRejected,
  type PhotoUpload,
  photoUploadTable,
  retryUpload,
} from '../../sync/photo-uploads.ts';
import { Button } from '../../ui/Button.tsx';
import { useConfirm } from '../../ui/ConfirmProvider.tsx';
import { Row } from '../../ui/Layout.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { Text } from '../../ui/Text.tsx';
import { useAction } from '../../ui/use-action.ts';
import { useGuardClient, useLocalRows } from '../outbox/use-guard-client.ts';
import { LocalPhotos } from './LocalPhotos.tsx';

function RejectedPhotoPanel({ upload }: { upload: PhotoUpload }) {
  const t = useTranslate();
  const requestConfirmation = useConfirm();
  const { photoStorage } = useAdapters();
  const { store, syncNow } = useGuardClient();

  const [sendAgain] = useAction(() => retryUpload(store, upload).then(syncNow));
  const [removePhoto] = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('media.removeTitle'),
      message: t('media.removeMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deletePhotos(store, photoStorage, [upload.photoId]);
  });

  return (
    <Panel title={t('media.photo')}>
      {upload.errorCode !== 'photo_missing' && (
        <>
          <LocalPhotos photoIds={[upload.photoId]} />
          <Text>{t('media.rejectedHint')}</Text>
        </>
      )}
      <Text color="danger">{describeErrorCode(t, upload.errorCode ?? '')}</Text>
      <Row wrap justify="flex-end">
        <Button label={t('common.remove')} onPress={removePhoto} />
        <Button label={t('guard.rejected.sendAgain')} icon="refresh" onPress={sendAgain} />
      </Row>
    </Panel>
  );
}

export function RejectedPhotos() {
  const uploads = useLocalRows(photoUploadTable).filter(isUploadRejected);
  return uploads.map((upload) => <RejectedPhotoPanel key={upload.photoId} upload={upload} />);
}
