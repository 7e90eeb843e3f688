import type { ErrorCode } from '@patrol/domain/schemas/errors';
import { Suspense, useRef, useState } from 'react';
import { useAdapters } from '../../adapters/adapters.ts';
import type { ViewfinderHandle } from '../../adapters/photo-capture.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button, type ButtonProps, IconButton } from '../../ui/Button.tsx';
import { Column } from '../../ui/Layout.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { EmptyState } from '../../ui/States.tsx';
import { useAction } from '../../ui/use-action.ts';
import { usePermission } from '../../ui/use-permission.ts';
import { useTorch } from '../../ui/use-torch.ts';
import { FullScreenModal } from './FullScreenModal.tsx';

interface PhotoCameraProps {
  /** Called once the photo is in PhotoStorage. */
  onCapture(photoId: string): void;
  onClose(): void;
}

function CameraProblem({ problem, action }: { problem: 'undetermined' | 'denied' | 'failed'; action?: ButtonProps }) {
  const t = useTranslate();
  const textKey = problem === 'undetermined' ? 'media.camera.undetermined' : (`guard.camera.${problem}` as const);
  return (
    <Column padding="lg">
      <Panel>
        <EmptyState icon="camera-outline" title={t(textKey)} hint={t(`${textKey}Hint`)} action={action} />
      </Panel>
    </Column>
  );
}

export function PhotoCamera({ onCapture, onClose }: PhotoCameraProps) {
  const t = useTranslate();
  const { camera, photoCapture, photoStorage, generateId } = useAdapters();
  const { status, action } = usePermission(camera.permission, t('guard.camera.allow'));
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [cameraState, setCameraState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const { isTorchOn, torchAction } = useTorch();
  // A toast would appear behind the modal.
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);

  const [takePhoto, isTakingPhoto] = useAction(async () => {
    const bytes = await viewfinderRef.current?.takePhoto().catch(() => undefined);
    if (bytes === undefined) return setErrorCode('photo_capture_failed');
    const photoId = generateId();
    await photoStorage.storePhoto(photoId, bytes).then(
      () => onCapture(photoId),
      () => setErrorCode('storage_failed'),
    );
  });

  const hasPreview = status === 'granted' && cameraState !== 'failed';
  const footer = (
    <>
      {errorCode && <Banner tone="danger" message={t(`errors.${errorCode}`)} />}
      <Button
        isLarge
        variant="primary"
        icon="camera"
        label={t('media.takePhoto')}
        isDisabled={cameraState !== 'ready'}
        isBusy={isTakingPhoto}
        onPress={takePhoto}
      />
    </>
  );

  return (
    <FullScreenModal
      title={t('media.photo')}
      headerActions={hasPreview && <IconButton color="onChrome" {...torchAction} />}
      footer={hasPreview && footer}
      // The form behind must not be submitted while its photo is still being stored.
      onClose={() => {
        if (!isTakingPhoto) onClose();
      }}
    >
      {hasPreview && (
        <Suspense>
          <photoCapture.Viewfinder
            ref={viewfinderRef}
            isTorchOn={isTorchOn}
            onReady={() => setCameraState('ready')}
            onError={() => setCameraState('failed')}
          />
        </Suspense>
      )}
      {cameraState === 'failed' && (
        <CameraProblem
          problem="failed"
          action={{ label: t('common.retry'), onPress: () => setCameraState('starting') }}
        />
      )}
      {(status === 'undetermined' || status === 'denied') && <CameraProblem problem={status} action={action} />}
    </FullScreenModal>
  );
}
