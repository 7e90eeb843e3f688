import { useTranslate } from '../../i18n/use-translate.ts';
import { DownloadButton } from '../../ui/DownloadButton.tsx';

export function PrintLabelsButton({ siteId }: { siteId: string }) {
  const t = useTranslate();
  return (
    <DownloadButton
      icon="printer-outline"
      label={t('records.site.printLabels')}
      path={`/sites/${siteId}/labels`}
      fileName={t('records.site.labelsFileName')}
      format="pdf"
    />
  );
}
