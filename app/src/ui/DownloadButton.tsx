import { useAdapters } from '../adapters/adapters.ts';
import { LONG_REQUEST_TIMEOUT_MS } from '../api/api-client.ts';
import { type QueryParameters, readBytes } from '../api/http-client.ts';
import { useTranslate } from '../i18n/use-translate.ts';
import { useApi } from '../queries/use-queries.ts';
import { Button, type ButtonProps } from './Button.tsx';
import { useAction } from './use-action.ts';

const MIME_TYPES = { csv: 'text/csv', pdf: 'application/pdf', json: 'application/json' };

interface DownloadButtonProps extends Omit<ButtonProps, 'onPress'> {
  path: string;
  query?: QueryParameters;
  /** Without the extension. */
  fileName: string;
  format: keyof typeof MIME_TYPES;
}

/** Fetches a file from the API, and downloads it in a browser or opens the share sheet on a phone. */
export function DownloadButton({ path, query, fileName, format, label, ...buttonProps }: DownloadButtonProps) {
  const t = useTranslate();
  const api = useApi();
  const { files } = useAdapters();
  const [downloadFile, isBusy] = useAction(async () => {
    const bytes = await api.sendRequest({ method: 'GET', path, query, timeoutMs: LONG_REQUEST_TIMEOUT_MS }, readBytes);
    await files.saveFile({ name: `${fileName}.${format}`, mimeType: MIME_TYPES[format], bytes });
  });
  return (
    <Button
      icon="download"
      {...buttonProps}
      label={isBusy ? t('common.preparingFile') : label}
      isBusy={isBusy}
      onPress={downloadFile}
    />
  );
}
