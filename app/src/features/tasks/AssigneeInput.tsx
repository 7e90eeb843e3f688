import { ShiftSchema } from '@patrol/domain/schemas/shifts';
import { UserSchema } from '@patrol/domain/schemas/users';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useAllItems } from '../../queries/use-queries.ts';
import { SelectInput, type SelectInputProps } from '../../ui/inputs/SelectInput.tsx';

type AssigneeInputProps = Omit<SelectInputProps<string>, 'options'> & { siteId: string | undefined };

/** Picks an active guard. Those on duty at the site come first. */
export function AssigneeInput({ siteId, ...inputProps }: AssigneeInputProps) {
  const t = useTranslate();
  const guards = useAllItems('/users', UserSchema, { role: 'guard', active: 'true' });
  const activeShifts = useAllItems('/shifts', ShiftSchema, { siteId, status: 'active' });
  const isOnDuty = (guard: { id: string }) => activeShifts.data?.some(({ guardId }) => guardId === guard.id) ?? false;
  const options = [...(guards.data ?? [])]
    .sort((first, second) => Number(isOnDuty(second)) - Number(isOnDuty(first)))
    .map((guard) => ({
      value: guard.id,
      label: guard.name,
      description: isOnDuty(guard) ? t('patrol.shiftStatus.active') : undefined,
    }));
  return <SelectInput {...inputProps} options={options} optionsQuery={guards} />;
}
