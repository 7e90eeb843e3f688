import { SiteSchema } from '@patrol/domain/schemas/sites';
import { type RejectedOperation, RejectedOperationSchema } from '@patrol/domain/schemas/sync';
import { router } from 'expo-router';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useAllItems, usePagedQuery } from '../../queries/use-queries.ts';
import { Button } from '../../ui/Button.tsx';
import { Column, Row } from '../../ui/Layout.tsx';
import { RecordList } from '../../ui/RecordList.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { RejectedOperationFields } from './RejectedOperationFields.tsx';

export function RejectedOperationListScreen() {
  const t = useTranslate();
  const query = usePagedQuery('/rejected-operations', RejectedOperationSchema);
  const { data: sites } = useAllItems('/sites', SiteSchema);

  function renderOperation(operation: RejectedOperation) {
    const site = sites?.find(({ id }) => id === operation.siteId);
    return (
      <Column gap="sm">
        <RejectedOperationFields operation={operation} timezone={site?.timezone} siteName={site?.name} />
        {operation.shiftId !== null && (
          <Row>
            <Button
              label={t('dashboard.rejected.openShift')}
              onPress={() => router.push(`/shifts/${operation.shiftId}`)}
            />
          </Row>
        )}
      </Column>
    );
  }

  return (
    <Screen title={t('dashboard.rejected.title')} isScrollable={false}>
      <RecordList
        query={query}
        columns={[{ label: t('dashboard.rejected.record'), render: renderOperation }]}
        toolbar={<Text color="muted">{t('dashboard.rejected.explanation')}</Text>}
        empty={{ icon: 'cloud-check-outline', title: t('dashboard.rejected.empty') }}
      />
    </Screen>
  );
}
