import { type AccessChip, AccessChipInputSchema } from '@patrol/domain/schemas/access-chips';
import { useTranslate } from '../../i18n/use-translate.ts';
import { ChipInput } from '../../ui/inputs/ChipInput.tsx';
import { MultiRecordInput, RecordInput } from '../../ui/inputs/RecordInput.tsx';
import { TextInput } from '../../ui/inputs/TextInput.tsx';
import { ACCESS_CHIPS } from '../records/collections.ts';
import { RecordFormBody } from '../records/RecordFormBody.tsx';
import { useRecordForm } from '../records/use-record-form.ts';
import { useRecordFilters } from '../records/use-record-list.ts';
import { useStatusOptions } from './AccessStatusChip.tsx';

const EMPTY_VALUES = { code: '', holderId: null, status: 'active' } as const;

export function AccessChipForm({ chip }: { chip: AccessChip | undefined }) {
  const t = useTranslate();
  const { siteId } = useRecordFilters().filters;
  const statusOptions = useStatusOptions();
  const form = useRecordForm({
    collection: ACCESS_CHIPS,
    schema: AccessChipInputSchema,
    record: chip,
    newValues: { ...EMPTY_VALUES, siteIds: siteId ? [siteId] : [] },
  });
  return (
    <RecordFormBody
      form={form}
      recordName={chip?.code}
      onSaveAndAdd={() => form.submitAndAddNext({ ...EMPTY_VALUES, siteIds: form.values.siteIds })}
    >
      <TextInput
        label={t('inventory.chip.code')}
        hint={t('inventory.chip.codeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus={form.addedCount > 0}
        {...form.bindField('code')}
      />
      <RecordInput
        path="/users"
        query={{ active: 'true' }}
        label={t('inventory.chip.holder')}
        nullLabel={t('inventory.chip.noHolder')}
        {...form.bindField('holderId')}
      />
      <MultiRecordInput path="/sites" label={t('navigation.sites')} {...form.bindField('siteIds')} />
      <ChipInput
        label={t('common.status')}
        hint={t('inventory.chip.statusHint')}
        options={statusOptions}
        {...form.bindField('status')}
      />
    </RecordFormBody>
  );
}
