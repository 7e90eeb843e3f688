import type { PropsWithChildren } from 'react';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button, ButtonRow } from '../../ui/Button.tsx';
import { DeleteButton } from '../../ui/DeleteButton.tsx';
import { FormBody } from '../../ui/forms/FormBody.tsx';
import type { FormStatus } from '../../ui/forms/use-schema-form.ts';
import { type RemovableRecordForm, useRecordRemoval } from './use-record-removal.ts';

interface RecordFormBodyProps {
  form: FormStatus & RemovableRecordForm & { addedCount: number };
  /** Names the stored record in the question before it is deleted or archived. */
  recordName: string | undefined;
  /** Adds a second submit button to the form of a new record. */
  onSaveAndAdd?(): unknown;
}

/** The FormBody of a useRecordForm, with the buttons that archive, restore and delete the record. */
export function RecordFormBody({
  form,
  recordName = '',
  onSaveAndAdd,
  children,
}: PropsWithChildren<RecordFormBodyProps>) {
  const t = useTranslate();
  const { record } = form;
  const { archiveRecord, isArchiving, restoreRecord, isRestoring, deleteRecord, isDeleting } = useRecordRemoval(
    form,
    recordName,
  );
  const saveAndAddButton = !record && onSaveAndAdd && (
    <Button label={t('records.saveAndAdd')} isDisabled={form.isSubmitting} onPress={onSaveAndAdd} />
  );
  return (
    <FormBody
      // The key starts the next record at the top of the form, without the previous record's messages.
      key={form.addedCount}
      form={form}
      secondaryActions={saveAndAddButton}
    >
      {record?.archived === true && (
        <Banner
          tone="warning"
          icon="archive-outline"
          message={t('records.archivedNotice')}
          action={{ label: t('records.restore'), isBusy: isRestoring, onPress: restoreRecord }}
        />
      )}
      {children}
      {record && (
        <ButtonRow>
          {record.archived === false && (
            <Button
              icon="archive-outline"
              label={t('records.moveToArchive')}
              isBusy={isArchiving}
              onPress={archiveRecord}
            />
          )}
          <DeleteButton isBusy={isDeleting} onPress={deleteRecord} />
        </ButtonRow>
      )}
    </FormBody>
  );
}
