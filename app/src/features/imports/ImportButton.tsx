import type { ImportCollection } from '@patrol/domain/schemas/imports';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { useOpenPage } from '../../ui/forms/use-open-page.ts';
import { useUrlFilters } from '../../ui/use-url-filters.ts';

/** Opens the import of a collection, for the site that the list is filtered by. */
export function ImportButton({ collection }: { collection: ImportCollection }) {
  const t = useTranslate();
  const openPage = useOpenPage();
  const { siteId } = useUrlFilters('siteId').filters;
  const openImport = () => openPage({ pathname: '/import', params: { collection, siteId } });
  return <Button icon="table-arrow-up" label={t('navigation.import')} onPress={openImport} />;
}
