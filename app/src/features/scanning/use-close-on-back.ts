import { usePreventRemove } from 'expo-router';
import { type Confirmation, useConfirm } from '../../ui/ConfirmProvider.tsx';
import { useAndroidBackButton } from '../../ui/use-android-back-button.ts';

/**
 * For a view in place of its screen's body: going back calls `onClose` instead of leaving the screen, after
 * `confirmation` if there is one. Returns the same action for the view's close button.
 */
export function useCloseOnBack(onClose: () => void, confirmation?: Confirmation): () => Promise<boolean> {
  const requestConfirmation = useConfirm();

  async function closeView(): Promise<boolean> {
    const isConfirmed = confirmation === undefined || (await requestConfirmation(confirmation));
    if (isConfirmed) onClose();
    return isConfirmed;
  }

  usePreventRemove(true, async ({ data, repeat }) => {
    // A tap on a notification dispatches POP_TO, which has to reach its screen.
    if ((await closeView()) && data.action.type === 'POP_TO') repeat();
  });
  // Beside a list, the back button would close the whole record without a navigation.
  useAndroidBackButton(true, () => void closeView());
  return closeView;
}
