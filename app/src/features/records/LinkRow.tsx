import { router } from 'expo-router';
import { useDiscardConfirmation } from '../../ui/forms/UnsavedChangesProvider.tsx';
import type { IconName } from '../../ui/Icon.tsx';
import { ListRow } from '../../ui/ListRow.tsx';

/** A row in a form that opens another page, after asking about unsaved changes. */
export function LinkRow({ url, icon, title }: { url: string; icon: IconName; title: string }) {
  const runAfterDiscard = useDiscardConfirmation();
  return <ListRow icon={icon} title={title} onPress={() => runAfterDiscard(() => router.push(url))} />;
}
