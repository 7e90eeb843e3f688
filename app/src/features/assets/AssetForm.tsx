import { type Asset, AssetInputSchema } from '@patrol/domain/schemas/assets';
import { useTranslate } from '../../i18n/use-translate.ts';
import { TextInput } from '../../ui/inputs/TextInput.tsx';
import { ASSETS } from '../records/collections.ts';
import { RecordFormBody } from '../records/RecordFormBody.tsx';
import { SiteInput } from '../records/SiteInput.tsx';
import { useRecordForm } from '../records/use-record-form.ts';
import { useRecordFilters } from '../records/use-record-list.ts';

const EMPTY_VALUES = { name: '', serial: '', condition: '' };

export function AssetForm({ asset }: { asset: Asset | undefined }) {
  const t = useTranslate();
  const { filters } = useRecordFilters();
  const form = useRecordForm({
    collection: ASSETS,
    schema: AssetInputSchema,
    record: asset,
    newValues: { ...EMPTY_VALUES, siteId: filters.siteId },
  });
  return (
    <RecordFormBody
      form={form}
      recordName={asset?.name}
      onSaveAndAdd={() => form.submitAndAddNext({ ...EMPTY_VALUES, siteId: form.values.siteId })}
    >
      <SiteInput {...form.bindField('siteId')} />
      <TextInput label={t('common.name')} autoFocus={form.addedCount > 0} {...form.bindField('name')} />
      <TextInput
        label={t('inventory.asset.serial')}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.bindField('serial')}
      />
      <TextInput
        label={t('inventory.asset.condition')}
        hint={t('inventory.asset.conditionHint')}
        multiline
        {...form.bindField('condition')}
      />
    </RecordFormBody>
  );
}
