import { describeErrorCode } from '@patrol/domain/locales/describe';
import type { PropsWithChildren } from 'react';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button, ButtonRow } from '../../ui/Button.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { Text } from '../../ui/Text.tsx';
import { useAction } from '../../ui/use-action.ts';
import { useGuardClient } from './use-guard-client.ts';

interface RejectionPanelProps {
  title: string;
  errorCode: string | null | undefined;
  /** Marks the operation or the photo as unsent. */
  onRetry(): Promise<void>;
  onRemove(): void;
}

/** An operation or a photo that the server rejected. The children describe it. */
export function RejectionPanel({
  title,
  errorCode,
  onRetry,
  onRemove,
  children,
}: PropsWithChildren<RejectionPanelProps>) {
  const t = useTranslate();
  const { syncNow } = useGuardClient();
  const [retrySending] = useAction(async () => {
    await onRetry();
    await syncNow();
  });
  return (
    <Panel title={title}>
      {children}
      <Text color="danger">{describeErrorCode(t, errorCode ?? '')}</Text>
      <ButtonRow justify="flex-end">
        <Button label={t('common.remove')} onPress={onRemove} />
        <Button label={t('guard.rejected.sendAgain')} icon="refresh" onPress={retrySending} />
      </ButtonRow>
    </Panel>
  );
}
