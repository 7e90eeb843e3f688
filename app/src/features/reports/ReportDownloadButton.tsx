import type { ComponentProps } from 'react';
import { useTranslate } from '../../i18n/use-translate.ts';
import { DownloadButton } from '../../ui/DownloadButton.tsx';
import { useIsAtLeast } from '../../ui/theme.ts';

const LABEL_KEYS = { csv: 'common.exportCsv', pdf: 'reports.downloadPdf' } as const;

interface ReportDownloadButtonProps extends Omit<ComponentProps<typeof DownloadButton>, 'label'> {
  format: keyof typeof LABEL_KEYS;
}

/** Below desktop width the label is only the format's name, so that both formats fit on one line. */
export function ReportDownloadButton({ format, ...props }: ReportDownloadButtonProps) {
  const t = useTranslate();
  const label = useIsAtLeast('desktop') ? t(LABEL_KEYS[format]) : format.toUpperCase();
  return <DownloadButton {...props} format={format} label={label} />;
}
