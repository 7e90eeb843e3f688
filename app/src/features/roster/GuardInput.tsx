import { useTranslate } from '../../i18n/use-translate.ts';
import { RecordInput } from '../../ui/inputs/RecordInput.tsx';
import type { SelectInputProps } from '../../ui/inputs/SelectInput.tsx';

export function GuardInput(props: Omit<SelectInputProps<string>, 'options' | 'label'>) {
  const t = useTranslate();
  return (
    <RecordInput
      path="/users"
      query={{ role: 'guard', active: true }}
      label={t('common.guard')}
      nullLabel={t('roster.noGuard')}
      {...props}
    />
  );
}
