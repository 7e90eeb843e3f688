import { router } from 'expo-router';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { useDiscardConfirmation } from '../../ui/forms/UnsavedChangesProvider.tsx';
import { useUrlFilters } from '../../ui/use-url-filters.ts';

/** Opens the import of a collection, for the site that the list is filtered by. */
export function ImportButton({ collection }: { collection: string }) {
  const t = useTranslate();
  const runAfterDiscard = useDiscardConfirmation();
  const { siteId } = useUrlFilters('siteId').filters;
  const openImport = () => router.push({ pathname: '/import', params: { collection, siteId } });
  return <Button icon="table-arrow-up" label={t('navigation.import')} onPress={() => runAfterDiscard(openImport)} />;
}
