import { describeErrorCode } from '@patrol/domain/locales/describe';
import type { ImportCollection, ImportResult } from '@patrol/domain/schemas/imports';
import { router } from 'expo-router';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button, ButtonRow, IconButton } from '../../ui/Button.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ImportErrors } from './ImportErrors.tsx';
import { ImportOptions } from './ImportOptions.tsx';
import { countRowsByAction, ImportPreview } from './ImportPreview.tsx';
import { useImportTarget } from './use-import-target.ts';
import { useImport } from './use-import.ts';

function ImportedBanner({ collection, result }: { collection: ImportCollection; result: ImportResult }) {
  const t = useTranslate();
  const counts = countRowsByAction(result);
  const listPath = collection === 'shifts' ? '/roster' : `/${collection}`;
  return (
    <Banner
      tone="success"
      message={t('imports.done', { createdCount: counts.create, changedCount: counts.change })}
      action={{ label: t(`imports.openList.${collection}`), onPress: () => router.navigate(listPath) }}
    />
  );
}

function ImportSteps({ collection, siteId }: { collection: ImportCollection; siteId: string | undefined }) {
  const t = useTranslate();
  const { state, chooseFile, isChecking, importFile, isImporting, discardFile } = useImport(collection, siteId);
  const hasFile = state.type === 'previewed' || state.type === 'rejected';
  const counts = state.type === 'previewed' ? countRowsByAction(state.result) : null;
  const writtenRowCount = counts === null ? 0 : counts.create + counts.change;
  const mainButton =
    state.type === 'previewed' && writtenRowCount > 0 ? (
      <Button
        variant="primary"
        icon="check"
        label={t('imports.confirm', { count: writtenRowCount })}
        isBusy={isImporting}
        onPress={() => importFile(state.file)}
      />
    ) : (
      <Button
        variant="primary"
        icon="file-upload-outline"
        label={t(hasFile ? 'imports.chooseAnotherFile' : 'imports.chooseFile')}
        isBusy={isChecking}
        onPress={chooseFile}
      />
    );
  return (
    <Screen
      key={state.type}
      title={t('navigation.import')}
      footer={<ButtonRow justify="flex-end">{mainButton}</ButtonRow>}
    >
      {state.type === 'imported' && <ImportedBanner collection={collection} result={state.result} />}
      {hasFile ? (
        <Panel isFlush>
          <ListRow
            icon="file-table-outline"
            title={state.type === 'previewed' ? state.file.name : state.fileName}
            subtitle={t(`imports.collection.${collection}`)}
            trailing={
              <IconButton icon="close" label={t('common.discard')} isDisabled={isImporting} onPress={discardFile} />
            }
          />
        </Panel>
      ) : (
        <ImportOptions />
      )}
      {state.type === 'previewed' && <ImportPreview collection={collection} result={state.result} />}
      {state.type === 'rejected' && <Banner tone="danger" message={describeErrorCode(t, state.code)} />}
      {state.type === 'rejected' && state.failure && <ImportErrors {...state.failure} />}
    </Screen>
  );
}

export function ImportScreen() {
  const { collection, siteId } = useImportTarget();
  // A preview is valid only for the collection and the site that it was made with.
  return <ImportSteps key={`${collection} ${siteId}`} collection={collection} siteId={siteId} />;
}
