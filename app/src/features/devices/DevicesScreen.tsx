import { type Device, DeviceSchema } from '@patrol/domain/schemas/devices';
import { useTranslate } from '../../i18n/use-translate.ts';
import { ListDetailScreen } from '../../ui/ListDetailScreen.tsx';
import { RecordList } from '../../ui/RecordList.tsx';
import { StatusChip } from '../../ui/StatusChip.tsx';
import { DEVICES } from '../records/collections.ts';
import { RecordCard } from '../records/RecordCard.tsx';
import { RecordLoader } from '../records/RecordLoader.tsx';
import { RecordToolbar } from '../records/RecordToolbar.tsx';
import { useRecordList } from '../records/use-record-list.ts';
import { DeviceForm } from './DeviceForm.tsx';
import { describePlatform } from './platforms.ts';

function PushStatusChip({ device }: { device: Device }) {
  const t = useTranslate();
  return device.receivesPush ? (
    <StatusChip tone="success" icon="bell-outline" label={t('devices.notificationsOn')} />
  ) : (
    <StatusChip tone="muted" icon="bell-off-outline" label={t('devices.notificationsOff')} />
  );
}

function DeviceList() {
  const t = useTranslate();
  const { addRecord, listProps } = useRecordList(DEVICES, DeviceSchema);
  return (
    <RecordList
      {...listProps}
      columns={[
        { label: t('common.name'), render: (device) => device.label },
        { label: t('devices.platform'), render: (device) => describePlatform(t, device.platform) },
        { label: t('devices.assignedTo'), render: (device) => device.assigneeName ?? t('devices.nobody') },
        { label: t('devices.notifications'), render: (device) => <PushStatusChip device={device} /> },
      ]}
      renderCard={(device) => (
        <RecordCard
          title={device.label}
          details={[describePlatform(t, device.platform), device.assigneeName]}
          trailing={<PushStatusChip device={device} />}
        />
      )}
      toolbar={<RecordToolbar collection={DEVICES} />}
      empty={{
        icon: 'cellphone',
        title: t('devices.empty'),
        hint: t('devices.emptyHint'),
        action: { label: t('devices.addFirst'), onPress: addRecord },
      }}
    />
  );
}

export function DevicesScreen() {
  const t = useTranslate();
  return (
    <ListDetailScreen
      basePath={DEVICES.basePath}
      listTitle={t('navigation.devices')}
      detailTitle={t('devices.device')}
      list={<DeviceList />}
      renderDetail={(id) => (
        <RecordLoader collection={DEVICES} schema={DeviceSchema} id={id}>
          {(device) => <DeviceForm device={device} />}
        </RecordLoader>
      )}
    />
  );
}
