import { MediaLinkSchema } from '@patrol/domain/schemas/media';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useAdapters } from '../../adapters/adapters.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useApi } from '../../queries/use-queries.ts';
import { Icon, type IconName } from '../../ui/Icon.tsx';
import { Column } from '../../ui/Layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { PhotoGallery, type ResizeMode } from './PhotoGallery.tsx';

const UPLOAD_POLL_INTERVAL_MS = 3000;

function PhotoPlaceholder({ icon, label }: { icon: IconName; label: string }) {
  return (
    <Column fill gap="xs" padding="xs" align="center" justify="center">
      <Icon name={icon} color="onChromeMuted" />
      <Text variant="caption" color="onChromeMuted" isCentered>
        {label}
      </Text>
    </Column>
  );
}

function StoredPhoto({ mediaKey, resizeMode }: { mediaKey: string; resizeMode: ResizeMode }) {
  const t = useTranslate();
  const api = useApi();
  const { serverUrl } = useAdapters();
  const [hasImageFailed, setHasImageFailed] = useState(false);
  // Each mounted image gets one new link: a cached one may have expired, and a refetched one reloads the image.
  const { data: link, isError } = useQuery({
    queryKey: ['media-links', mediaKey, resizeMode],
    queryFn: () => api.get('/media-links', MediaLinkSchema, { key: mediaKey }),
    staleTime: 'static',
    gcTime: 0,
    refetchInterval: ({ state }) => (state.data?.isStored ? false : UPLOAD_POLL_INTERVAL_MS),
  });

  if (isError || hasImageFailed) return <PhotoPlaceholder icon="image-broken-variant" label={t('common.loadFailed')} />;
  if (link === undefined) return <PhotoPlaceholder icon="image-outline" label={t('common.loading')} />;
  if (!link.isStored) return <PhotoPlaceholder icon="cloud-upload-outline" label={t('media.uploading')} />;
  return (
    <Image
      aria-label={t('media.photo')}
      source={{ uri: `${serverUrl}${link.url}` }}
      resizeMode={resizeMode}
      style={StyleSheet.absoluteFill}
      onError={() => setHasImageFailed(true)}
    />
  );
}

/** Photos on the server, loaded through signed links. */
export function StoredPhotos({ mediaKeys }: { mediaKeys: string[] }) {
  return (
    <PhotoGallery
      ids={mediaKeys}
      renderPhoto={(key, resizeMode) => <StoredPhoto key={key} mediaKey={key} resizeMode={resizeMode} />}
    />
  );
}
