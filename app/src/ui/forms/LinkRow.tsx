import type { IconName } from '../Icon.tsx';
import { ListRow } from '../ListRow.tsx';
import { useOpenPage } from './use-open-page.ts';

/** A row in a form that opens another page, after asking about unsaved changes. */
export function LinkRow({ url, icon, title }: { url: string; icon: IconName; title: string }) {
  const openPage = useOpenPage();
  return <ListRow icon={icon} title={title} onPress={() => openPage(url)} />;
}
