import { SiteSchema } from '@patrol/domain/schemas/sites';
import { type RejectedOperation, RejectedOperationSchema } from '@patrol/domain/schemas/sync';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useAllItems, usePagedQuery } from '../../queries/use-queries.ts';
import { ButtonRow } from '../../ui/Button.tsx';
import { Column } from '../../ui/Layout.tsx';
import { RecordList } from '../../ui/RecordList.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { OpenShiftButton } from '../handling/OpenShiftButton.tsx';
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
          <ButtonRow>
            <OpenShiftButton shiftId={operation.shiftId} />
          </ButtonRow>
        )}
      </Column>
    );
  }

  return (
    <Screen title={t('shifts.rejected.title')} isScrollable={false}>
      <RecordList
        query={query}
        columns={[{ label: t('shifts.rejected.record'), render: renderOperation }]}
        renderCard={renderOperation}
        toolbar={<Text color="muted">{t('shifts.rejected.explanation')}</Text>}
        empty={{ icon: 'cloud-check-outline', title: t('shifts.rejected.empty') }}
      />
    </Screen>
  );
}
