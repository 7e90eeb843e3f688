import { type Device, DeviceInputSchema } from '@patrol/domain/schemas/devices';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Banner } from '../../ui/Banner.tsx';
import { ChipInput } from '../../ui/inputs/ChipInput.tsx';
import { RecordInput } from '../../ui/inputs/RecordInput.tsx';
import { TextInput } from '../../ui/inputs/TextInput.tsx';
import { DEVICES } from '../records/collections.ts';
import { RecordFormBody } from '../records/RecordFormBody.tsx';
import { useRecordForm } from '../records/use-record-form.ts';
import { describePlatform, KNOWN_PLATFORMS } from './platforms.ts';

export function DeviceForm({ device }: { device: Device | undefined }) {
  const t = useTranslate();
  const form = useRecordForm({
    collection: DEVICES,
    schema: DeviceInputSchema,
    record: device,
    newValues: { label: '', platform: 'android', assignedTo: null },
  });
  const receivesPush = device?.receivesPush ?? false;
  return (
    <RecordFormBody form={form} recordName={device?.label}>
      <TextInput label={t('common.name')} {...form.bindField('label')} />
      <ChipInput
        label={t('devices.platform')}
        options={KNOWN_PLATFORMS.map((value: string) => ({ value, label: describePlatform(t, value) }))}
        {...form.bindField('platform')}
      />
      <RecordInput
        label={t('devices.assignedTo')}
        path="/users"
        nullLabel={t('devices.nobody')}
        isDisabled={receivesPush}
        hint={receivesPush ? t('errors.device_in_use') : undefined}
        {...form.bindField('assignedTo')}
      />
      <Banner tone="muted" message={t(receivesPush ? 'devices.notificationsOnHint' : 'devices.notificationsOffHint')} />
    </RecordFormBody>
  );
}
