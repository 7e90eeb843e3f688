import { MAX_VERIFIED_FILE_BYTES, type Verification, VerificationSchema } from '@patrol/domain/schemas/report-shares';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useAdapters } from '../../adapters/adapters.ts';
import type { PickedFile } from '../../adapters/files.ts';
import { LONG_REQUEST_TIMEOUT_MS } from '../../api/api-client.ts';
import { readJson } from '../../api/http-client.ts';
import { AppError } from '../../app-error.ts';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { PublicScreen } from '../../ui/PublicScreen.tsx';
import { Text } from '../../ui/Text.tsx';
import { useAction } from '../../ui/use-action.ts';
import { useSessionManager } from '../auth/use-session.ts';

const PDF_MIME_TYPE = 'application/pdf';
const STATUS_TONES = { authentic: 'success', revoked: 'warning', altered: 'danger', unknown: 'danger' } as const;

function VerificationResult({ fileName, verification }: { fileName: string; verification: Verification }) {
  const t = useTranslate();
  const { formatDateTime } = useFormatter();
  const time = verification.status === 'unknown' ? '' : formatDateTime(verification.issuedAt);
  return (
    <>
      <Text variant="strong">{fileName}</Text>
      <Banner tone={STATUS_TONES[verification.status]} message={t(`shares.verify.${verification.status}`, { time })} />
    </>
  );
}

export function VerifyScreen() {
  const t = useTranslate();
  const { files } = useAdapters();
  const { anonymousApi } = useSessionManager();
  const { code } = useLocalSearchParams<{ code?: string }>();
  const [result, setResult] = useState<{ fileName: string; verification: Verification } | null>(null);

  async function uploadFile(pickedFile: PickedFile): Promise<Verification> {
    if (pickedFile.sizeBytes > MAX_VERIFIED_FILE_BYTES) {
      throw new AppError(
        'verified_file_too_large',
        `sizeBytes ${pickedFile.sizeBytes} exceeds ${MAX_VERIFIED_FILE_BYTES}`,
      );
    }
    const file = { mimeType: PDF_MIME_TYPE, bytes: await pickedFile.readBytes() };
    return anonymousApi.sendRequest(
      { method: 'POST', path: '/report-shares/verify', query: { code }, file, timeoutMs: LONG_REQUEST_TIMEOUT_MS },
      readJson(VerificationSchema),
    );
  }

  const [verifyFile, isBusy] = useAction(async () => {
    const pickedFile = await files.pickFile([PDF_MIME_TYPE]);
    if (pickedFile === null) return;
    setResult(null);
    setResult({ fileName: pickedFile.name, verification: await uploadFile(pickedFile) });
  });

  return (
    <PublicScreen title={t('shares.verify.title')}>
      <Text color="muted">{t('shares.verify.hint')}</Text>
      {result && <VerificationResult {...result} />}
      <Button
        variant="primary"
        icon="file-search-outline"
        label={t('shares.verify.chooseFile')}
        isBusy={isBusy}
        onPress={verifyFile}
      />
    </PublicScreen>
  );
}
