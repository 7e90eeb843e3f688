import { SiteSchema } from '@patrol/domain/schemas/sites';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useAllItems } from '../../queries/use-queries.ts';
import { RecordInput } from '../../ui/inputs/RecordInput.tsx';
import type { SelectInputProps } from '../../ui/inputs/SelectInput.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { LinkRow } from '../../ui/forms/LinkRow.tsx';

/** Picks the site that a record belongs to, and leads to the site form while there is none to pick. */
export function SiteInput(props: Omit<SelectInputProps<string>, 'label' | 'options'>) {
  const t = useTranslate();
  const { data: sites } = useAllItems('/sites', SiteSchema);
  return (
    <>
      <RecordInput path="/sites" label={t('common.site')} {...props} />
      {sites?.length === 0 && !props.value && (
        <Panel tone="warning" title={t('records.site.empty')} isFlush>
          <LinkRow icon="plus" title={t('records.site.addFirst')} url="/sites/new" />
        </Panel>
      )}
    </>
  );
}
