import { MessageThreadSchema } from '@patrol/domain/schemas/messages';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useAllItems } from '../../queries/use-queries.ts';
import { OptionDialog } from '../../ui/inputs/OptionDialog.tsx';
import { EmptyState } from '../../ui/States.tsx';

/** Picks the shift of a guard who is on duty. */
export function RecipientDialog({ onSelect, onClose }: { onSelect(shiftId: string): void; onClose(): void }) {
  const t = useTranslate();
  const shifts = useAllItems('/shifts', MessageThreadSchema, { status: 'active' });
  const options = (shifts.data ?? []).map(({ id, guardName, siteName }) => ({
    value: id,
    label: `${guardName} · ${siteName}`,
  }));
  const noShifts = (
    <EmptyState icon="account-off-outline" title={t('messages.nobodyOnDuty')} hint={t('messages.nobodyOnDutyHint')} />
  );
  return (
    <OptionDialog
      role="radio"
      title={t('messages.chooseGuard')}
      options={options}
      optionsQuery={shifts}
      selectedValues={[]}
      emptyContent={options.length === 0 ? noShifts : undefined}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
