import { useAdapters } from '../../adapters/adapters.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { deletePhotos, type PhotoUpload, retryUpload } from '../../sync/photo-uploads.ts';
import { Text } from '../../ui/Text.tsx';
import { useConfirmedAction } from '../../ui/use-confirmed-action.ts';
import { RejectionPanel } from '../outbox/RejectionPanel.tsx';
import { useGuardClient } from '../outbox/use-guard-client.ts';
import { useRejectedUploads } from '../outbox/use-outbox.ts';
import { LocalPhotos } from './LocalPhotos.tsx';

function RejectedPhotoPanel({ upload }: { upload: PhotoUpload }) {
  const t = useTranslate();
  const { photoStorage } = useAdapters();
  const { store } = useGuardClient();

  const confirmation = {
    title: t('media.removeTitle'),
    message: t('media.removeMessage'),
    confirmLabel: t('common.delete'),
    isDestructive: true,
  };
  const [removePhoto] = useConfirmedAction(confirmation, () => deletePhotos(store, photoStorage, [upload.photoId]));

  return (
    <RejectionPanel
      title={t('media.photo')}
      errorCode={upload.errorCode}
      onRetry={() => retryUpload(store, upload)}
      onRemove={removePhoto}
    >
      {upload.errorCode !== 'photo_missing' && (
        <>
          <LocalPhotos photoIds={[upload.photoId]} />
          <Text>{t('media.rejectedHint')}</Text>
        </>
      )}
    </RejectionPanel>
  );
}

export function RejectedPhotos() {
  const uploads = useRejectedUploads();
  return uploads.map((upload) => <RejectedPhotoPanel key={upload.photoId} upload={upload} />);
}
