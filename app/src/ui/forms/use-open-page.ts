import { type Href, router } from 'expo-router';
import { useDiscardConfirmation } from './UnsavedChangesProvider.tsx';

/** Returns a function that opens another page, after a confirmation if the form on screen has unsaved changes. */
export function useOpenPage(): (href: Href) => void {
  const runAfterDiscard = useDiscardConfirmation();
  return (href) => {
    runAfterDiscard(() => router.push(href));
  };
}
