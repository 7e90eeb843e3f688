import { router, useLocalSearchParams, useRoute } from 'expo-router';
import { useDiscardConfirmation, useUnsavedChanges } from './forms/UnsavedChangesProvider.tsx';
import { useIsAtLeast } from './theme.ts';
import { useHasLargeText } from './use-has-large-text.ts';

/** The `id` in the URL of the form that creates a record. */
export const NEW_RECORD_ID = 'new';

/** Goes back, or to `fallbackPath` if the screen was opened by its URL. */
export function navigateBack(fallbackPath: string): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackPath);
}

/** Whether there is room for a record beside its list. */
export function useIsSplitView(): boolean {
  return useIsAtLeast(useHasLargeText() ? 'desktop' : 'tablet');
}

/**
 * For the routes `${basePath}` and `${basePath}/[id]`. In a split view a record opens as `${basePath}?id=`,
 * which keeps the list beside it mounted, with its scroll position.
 */
export function useRecordNavigation(basePath: string) {
  const { id: selectedId, ...filters } = useLocalSearchParams<{ id?: string }>();
  const isRecordRoute = useRoute().name.endsWith('[id]');
  const isSplitView = useIsSplitView();
  const hasUnsavedChanges = useUnsavedChanges();
  const runAfterDiscard = useDiscardConfirmation();

  function closeRecord(): void {
    if (isRecordRoute) navigateBack(basePath);
    else runAfterDiscard(() => router.setParams({ id: undefined }));
  }

  return {
    selectedId,
    isRecordRoute,
    openRecord(id: string): void {
      if (isSplitView || selectedId !== undefined) runAfterDiscard(() => router.setParams({ id }));
      else router.push({ pathname: `${basePath}/[id]`, params: { ...filters, id } });
    },
    closeRecord,
    /** Does not ask about unsaved changes, which can no longer be saved. */
    closeDeletedRecord(): void {
      hasUnsavedChanges.setValue(false);
      closeRecord();
    },
  };
}
