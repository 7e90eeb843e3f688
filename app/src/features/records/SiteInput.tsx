import { useTranslate } from '../../i18n/use-translate.ts';
import { RecordInput } from '../../ui/inputs/RecordInput.tsx';
import type { SelectInputProps } from '../../ui/inputs/SelectInput.tsx';
import { FirstRecordPrompt } from './FirstRecordPrompt.tsx';

/** Picks the site that a record belongs to. */
export function SiteInput(props: Omit<SelectInputProps<string>, 'label' | 'options'>) {
  const t = useTranslate();
  return (
    <>
      <RecordInput path="/sites" label={t('common.site')} {...props} />
      {!props.value && <FirstRecordPrompt type="site" />}
    </>
  );
}
