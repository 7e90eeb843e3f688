import type { ErrorCode } from '@patrol/domain/schemas/errors';
import { Suspense, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { useAdapters } from '../../adapters/adapters.ts';
import type { ViewfinderHandle } from '../../adapters/photo-capture.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { waitForDoubleTapEnd } from '../../ui/double-tap.ts';
import { Column } from '../../ui/Layout.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { ShortcutRow } from '../../ui/ShortcutRow.tsx';
import { EmptyState } from '../../ui/States.tsx';
import { useAction } from '../../ui/use-action.ts';
import { type CameraProblem, useCamera } from '../scanning/use-camera.ts';
import type { Torch } from '../scanning/use-torch.ts';
import { FullScreenModal, MODAL_COLUMN_STYLE } from './FullScreenModal.tsx';

interface PhotoCameraProps {
  torch: Torch;
  /** Called once the photo is in PhotoStorage. */
  onCapture(photoId: string): void;
  onClose(): void;
}

function ProblemPanel({ problem: { title, hint } }: { problem: CameraProblem }) {
  return (
    <ScrollView>
      <Column padding="lg" style={MODAL_COLUMN_STYLE}>
        <Panel>
          <EmptyState icon="camera-outline" title={title} hint={hint} />
        </Panel>
      </Column>
    </ScrollView>
  );
}

export function PhotoCamera({ torch, onCapture, onClose }: PhotoCameraProps) {
  const t = useTranslate();
  const { photoCapture, photoStorage, generateId, clock } = useAdapters();
  const { isUsable, problem, reportFailure } = useCamera('photo');
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [isReady, setIsReady] = useState(false);
  // A toast would appear behind the modal.
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);

  const [takePhoto, isTakingPhoto] = useAction(async () => {
    // The camera stays open during a double tap, because the form's submit button is beneath the shutter.
    const doubleTapEnd = waitForDoubleTapEnd(clock);
    const bytes = await viewfinderRef.current?.takePhoto().catch(() => undefined);
    await doubleTapEnd;
    if (bytes === undefined) return setErrorCode('photo_capture_failed');
    const photoId = generateId();
    await photoStorage.storePhoto(photoId, bytes).then(
      () => onCapture(photoId),
      () => setErrorCode('storage_failed'),
    );
  });

  function handleCameraError() {
    setIsReady(false);
    reportFailure();
  }

  // The form behind must not be submitted while its photo is still being stored.
  function closeUnlessBusy() {
    if (!isTakingPhoto) onClose();
  }

  if (problem !== null) {
    const footer = problem.action && <Button variant="primary" isLarge {...problem.action} />;
    return (
      <FullScreenModal title={t('media.photo')} footer={footer} onClose={closeUnlessBusy}>
        <ProblemPanel problem={problem} />
      </FullScreenModal>
    );
  }

  const footer = (
    <>
      {errorCode && <Banner isPinned tone="danger" message={t(`errors.${errorCode}`)} />}
      <ShortcutRow {...torch.action}>
        <Button
          isLarge
          variant="primary"
          icon="camera"
          label={t('media.takePhoto')}
          isDisabled={!isReady}
          isBusy={isTakingPhoto}
          onPress={takePhoto}
        />
      </ShortcutRow>
    </>
  );
  return (
    <FullScreenModal title={t('media.photo')} footer={footer} onClose={closeUnlessBusy}>
      {isUsable && (
        <Suspense>
          <photoCapture.Viewfinder
            ref={viewfinderRef}
            isTorchOn={torch.isOn}
            onReady={() => setIsReady(true)}
            onError={handleCameraError}
          />
        </Suspense>
      )}
    </FullScreenModal>
  );
}
