import { IMPORT_COLLECTIONS } from '@patrol/domain/schemas/imports';
import { useTranslate } from '../../i18n/use-translate.ts';
import { ButtonRow } from '../../ui/Button.tsx';
import { DownloadButton } from '../../ui/DownloadButton.tsx';
import { ChipInput } from '../../ui/inputs/ChipInput.tsx';
import { RecordInput } from '../../ui/inputs/RecordInput.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { Text } from '../../ui/Text.tsx';
import { useImportTarget } from './use-import-target.ts';

export function ImportOptions() {
  const t = useTranslate();
  const { collection, hasSiteColumn, siteId, setTarget } = useImportTarget();
  return (
    <>
      <ChipInput
        label={t('imports.what')}
        options={IMPORT_COLLECTIONS.map((value) => ({ value, label: t(`imports.collection.${value}`) }))}
        value={collection}
        onChange={(value) => setTarget({ collection: value })}
      />
      <Panel title={t('imports.prepare')}>
        <Text>{t(`imports.guide.${collection}`)}</Text>
        <Text variant="caption">{t('imports.rules')}</Text>
        <ButtonRow>
          <DownloadButton
            label={t('imports.downloadTemplate')}
            path={`/imports/${collection}/template`}
            fileName={t('imports.templateFileName', { collection: t(`imports.collection.${collection}`) })}
            format="csv"
          />
        </ButtonRow>
      </Panel>
      {hasSiteColumn && (
        <RecordInput
          path="/sites"
          label={t('imports.defaultSite')}
          nullLabel={t('imports.noDefaultSite')}
          value={siteId}
          onChange={(value) => setTarget({ siteId: value })}
        />
      )}
    </>
  );
}
