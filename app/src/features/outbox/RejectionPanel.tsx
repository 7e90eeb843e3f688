import { describeErrorCode } from '@patrol/domain/locales/describe';
import type { PropsWithChildren } from 'react';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button, ButtonRow } from '../../ui/Button.tsx';
import { Column } from '../../ui/Layout.tsx';
import { Panel } from '../../ui/Panel.tsx';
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
      <Column gap="xs">{children}</Column>
      <Banner tone="danger" message={describeErrorCode(t, errorCode ?? '')} />
      <ButtonRow justify="flex-end">
        <Button label={t('common.remove')} onPress={onRemove} />
        <Button label={t('guard.rejected.sendAgain')} icon="refresh" onPress={retrySending} />
      </ButtonRow>
    </Panel>
  );
}
