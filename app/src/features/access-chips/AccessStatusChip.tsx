import { ACCESS_CHIP_STATUSES, type AccessChipStatus } from '@patrol/domain/schemas/access-chips';
import { useTranslate } from '../../i18n/use-translate.ts';
import { type StatusAppearance, StatusChip } from '../../ui/StatusChip.tsx';

const APPEARANCES: Record<AccessChipStatus, StatusAppearance> = {
  active: { icon: 'check-circle-outline', tone: 'success' },
  lost: { icon: 'alert-circle-outline', tone: 'danger' },
  revoked: { icon: 'cancel', tone: 'muted' },
};

export function useStatusOptions() {
  const t = useTranslate();
  return ACCESS_CHIP_STATUSES.map((status) => ({
    value: status,
    label: t(`inventory.chip.status.${status}`),
    tone: APPEARANCES[status].tone,
  }));
}

export function AccessStatusChip({ status }: { status: AccessChipStatus }) {
  const t = useTranslate();
  return <StatusChip {...APPEARANCES[status]} label={t(`inventory.chip.status.${status}`)} />;
}
