import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useAdapters } from '../../adapters/adapters.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { deletePhotos } from '../../sync/photo-uploads.ts';
import { Button } from '../../ui/Button.tsx';
import { Column, Row } from '../../ui/Layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { useAction } from '../../ui/use-action.ts';
import { useGuardClient } from '../outbox/use-guard-client.ts';
import { useTorch } from '../scanning/use-torch.ts';
import { LocalPhotos } from './LocalPhotos.tsx';
import { PhotoCamera } from './PhotoCamera.tsx';

interface PhotoInputProps {
  /** Ids in PhotoStorage. The form must queue each with buildUploadChange, or pass it to deletePhotos. */
  photoIds: string[];
  onChange(photoIds: string[]): void;
  maxCount: number;
}

export function PhotoInput({ photoIds, onChange, maxCount }: PhotoInputProps) {
  const t = useTranslate();
  const { photoStorage } = useAdapters();
  const { store } = useGuardClient();
  const torch = useTorch();
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  const [removePhoto] = useAction((photoId: string) => {
    onChange(photoIds.filter((id) => id !== photoId));
    return deletePhotos(store, photoStorage, [photoId]);
  });

  function openCamera() {
    Keyboard.dismiss();
    setIsCameraOpen(true);
  }

  function addPhoto(photoId: string) {
    setIsCameraOpen(false);
    onChange([...photoIds, photoId]);
  }

  return (
    <Column gap="sm">
      <LocalPhotos photoIds={photoIds} onRemove={removePhoto} />
      <Row wrap gap="md">
        {photoIds.length < maxCount && (
          <Button icon="camera-plus-outline" label={t('media.addPhoto')} onPress={openCamera} />
        )}
        {maxCount > 1 && (
          <Text variant="caption">{t('media.photoCount', { count: photoIds.length, max: maxCount })}</Text>
        )}
      </Row>
      {isCameraOpen && <PhotoCamera torch={torch} onCapture={addPhoto} onClose={() => setIsCameraOpen(false)} />}
    </Column>
  );
}
