import { SiteSchema } from '@patrol/domain/schemas/sites';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useApiQuery } from '../../queries/use-queries.ts';
import { DownloadButton } from '../../ui/DownloadButton.tsx';
import { getApiPath, SITES } from '../records/collections.ts';

export function PrintLabelsButton({ siteId }: { siteId: string }) {
  const t = useTranslate();
  const sitePath = getApiPath(SITES, siteId);
  const { data: site } = useApiQuery(sitePath, SiteSchema);
  if (site === undefined) return null;
  return (
    <DownloadButton
      icon="printer-outline"
      label={t('records.site.printLabels')}
      path={`${sitePath}/labels`}
      fileName={t('records.site.labelsFileName', { name: site.name })}
      format="pdf"
    />
  );
}
