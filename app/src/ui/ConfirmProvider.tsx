import { createContext, type PropsWithChildren, useCallback, useState } from 'react';
import { useTranslate } from '../i18n/use-translate.ts';
import { useRequiredContext } from '../use-required-context.ts';
import { Button } from './Button.tsx';
import { Dialog } from './Dialog.tsx';
import { DoubleTapSafeButton } from './DoubleTapSafeButton.tsx';
import { Text } from './Text.tsx';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

const ConfirmContext = createContext<RequestConfirmation | null>(null);

/** iOS shows one modal per parent, so do not call the returned function while a Dialog is open. */
export function useConfirm(): RequestConfirmation {
  return useRequiredContext(ConfirmContext, 'ConfirmContext');
}

export function ConfirmProvider({ children }: PropsWithChildren) {
  const t = useTranslate();
  const [request, setRequest] = useState<(Confirmation & { resolve(isConfirmed: boolean): void }) | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>(
    (confirmation) => new Promise((resolve) => setRequest({ ...confirmation, resolve })),
    [],
  );

  function closeDialog(isConfirmed: boolean) {
    setRequest(null);
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {request && (
        <Dialog
          title={request.title}
          onClose={() => closeDialog(false)}
          actions={
            <>
              <Button label={t('common.cancel')} onPress={() => closeDialog(false)} />
              <DoubleTapSafeButton
                variant={request.isDestructive ? 'alarm' : 'primary'}
                label={request.confirmLabel}
                onPress={() => closeDialog(true)}
              />
            </>
          }
        >
          <Text>{request.message}</Text>
        </Dialog>
      )}
    </ConfirmContext>
  );
}
