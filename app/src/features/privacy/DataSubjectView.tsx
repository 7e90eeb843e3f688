import { describePeriod } from '@patrol/domain/report-views/describe';
import type { DataSubjectDetail } from '@patrol/domain/schemas/privacy';
import { router } from 'expo-router';
import { LONG_REQUEST_TIMEOUT_MS } from '../../api/api-client.ts';
import { readNoContent } from '../../api/http-client.ts';
import { useLocaliser } from '../../i18n/use-localiser.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useApi } from '../../queries/use-queries.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button, ButtonRow } from '../../ui/Button.tsx';
import { DownloadButton } from '../../ui/DownloadButton.tsx';
import { Column } from '../../ui/Layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { Text } from '../../ui/Text.tsx';
import { useToast } from '../../ui/ToastProvider.tsx';
import { useConfirmedAction } from '../../ui/use-confirmed-action.ts';

function RemainingShares({ shares }: { shares: DataSubjectDetail['reportShares'] }) {
  const localiser = useLocaliser();
  const { t } = localiser;
  if (shares.length === 0) return <Text variant="caption">{t('privacy.subject.noShares')}</Text>;
  return (
    <>
      <Banner tone="warning" message={t('privacy.subject.shares', { count: shares.length })} />
      <Panel isFlush>
        {shares.map(({ id, clientName, from, to }) => (
          <ListRow
            key={id}
            icon="file-document-outline"
            title={clientName}
            subtitle={describePeriod(localiser, { from, to })}
            onPress={() => router.push(`/shared-reports/${id}`)}
          />
        ))}
      </Panel>
    </>
  );
}

interface DataSubjectViewProps {
  subject: DataSubjectDetail;
  /** The subject's path in the API. */
  path: string;
  onErased(): void;
}

export function DataSubjectView({ subject, path, onErased }: DataSubjectViewProps) {
  const t = useTranslate();
  const api = useApi();
  const showToast = useToast();
  const confirmation = {
    title: t('privacy.subject.eraseTitle', { name: subject.name }),
    message: t('privacy.subject.eraseMessage'),
    confirmLabel: t('privacy.subject.eraseConfirm'),
    isDestructive: true,
  };
  const [eraseSubject, isErasing] = useConfirmedAction(confirmation, async () => {
    await api.sendRequest({ method: 'DELETE', path, timeoutMs: LONG_REQUEST_TIMEOUT_MS }, readNoContent);
    showToast(t('privacy.subject.erased'));
    onErased();
  });

  return (
    <>
      <Column gap="none">
        <Text variant="heading">{subject.name}</Text>
        <Text color="muted">{subject.email ?? t('privacy.subject.visitorHint')}</Text>
      </Column>
      <Text>{t(`privacy.subject.effect.${subject.type}`)}</Text>
      <Text variant="caption">{t('privacy.subject.limits')}</Text>
      <RemainingShares shares={subject.reportShares} />
      {!subject.isErasable && (
        <Banner
          tone="info"
          message={t('privacy.subject.deactivateFirst')}
          action={{ label: t('privacy.subject.openUser'), onPress: () => router.push(`/users/${subject.id}`) }}
        />
      )}
      <ButtonRow>
        <DownloadButton
          label={t('privacy.subject.export')}
          path={`${path}/export`}
          fileName={t('privacy.subject.exportFileName')}
          format="json"
        />
        <Button
          variant="danger"
          label={t('privacy.subject.erase')}
          isDisabled={!subject.isErasable}
          isBusy={isErasing}
          onPress={eraseSubject}
        />
      </ButtonRow>
    </>
  );
}
