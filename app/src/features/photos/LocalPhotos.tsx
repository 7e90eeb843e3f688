import { useEffect, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useAdapters } from '../../adapters/adapters.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { PhotoGallery, type ResizeMode } from './PhotoGallery.tsx';

function LocalPhoto({ photoId, resizeMode }: { photoId: string; resizeMode: ResizeMode }) {
  const t = useTranslate();
  const { photoStorage } = useAdapters();
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    photoStorage.getPhotoUri(photoId).then(setUri, () => setUri(null));
  }, [photoStorage, photoId]);
  if (uri === null) return null;
  return (
    <Image aria-label={t('media.photo')} source={{ uri }} resizeMode={resizeMode} style={StyleSheet.absoluteFill} />
  );
}

/** Photos in this device's PhotoStorage. */
export function LocalPhotos({ photoIds, onRemove }: { photoIds: string[]; onRemove?(photoId: string): void }) {
  return (
    <PhotoGallery
      ids={photoIds}
      renderPhoto={(photoId, resizeMode) => <LocalPhoto key={photoId} photoId={photoId} resizeMode={resizeMode} />}
      onRemove={onRemove}
    />
  );
}
