import { type Confirmation, useConfirm } from './ConfirmProvider.tsx';
import { useAction } from './use-action.ts';

/** A useAction that runs only after the user has confirmed it. Until then it is not busy, so its button keeps focus. */
export function useConfirmedAction(confirmation: Confirmation, performAction: () => Promise<unknown>) {
  const requestConfirmation = useConfirm();
  const [runAction, isBusy] = useAction(performAction);

  async function confirmAction(): Promise<void> {
    if (await requestConfirmation(confirmation)) await runAction();
  }

  return [confirmAction, isBusy] as const;
}
