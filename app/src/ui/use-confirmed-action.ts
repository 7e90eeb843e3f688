import { type Confirmation, useConfirm } from './ConfirmProvider.tsx';
import { useAction } from './use-action.ts';

/** A useAction that runs only after the user has confirmed it. */
export function useConfirmedAction(confirmation: Confirmation, performAction: () => Promise<unknown>) {
  const requestConfirmation = useConfirm();
  return useAction(async () => {
    if (await requestConfirmation(confirmation)) await performAction();
  });
}
