import { getDistanceM } from '@patrol/domain/rules/distance';
import {
  type Checkpoint,
  CheckpointInputSchema,
  CheckpointSchema,
  DEFAULT_TOLERANCE_M,
} from '@patrol/domain/schemas/checkpoints';
import { SiteSchema } from '@patrol/domain/schemas/sites';
import { type ComponentProps, useState } from 'react';
import { useAdapters } from '../../adapters/adapters.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useAllItems, useApiQuery } from '../../queries/use-queries.ts';
import { useUnsavedChangesFlag } from '../../ui/forms/UnsavedChangesProvider.tsx';
import { NumberInput } from '../../ui/inputs/NumberInput.tsx';
import { TextInput } from '../../ui/inputs/TextInput.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { useToast } from '../../ui/ToastProvider.tsx';
import { useLocationWatch } from '../location/use-location-watch.ts';
import { useLocator } from '../location/use-locator.ts';
import { CHECKPOINTS } from '../records/collections.ts';
import { CoordinatesInput, setCoordinates } from '../records/CoordinatesInput.tsx';
import { RecordFormBody } from '../records/RecordFormBody.tsx';
import { SiteInput } from '../records/SiteInput.tsx';
import { useRecordForm } from '../records/use-record-form.ts';
import { useRecordFilters } from '../records/use-record-list.ts';
import { QrScanView } from '../scanning/QrScanView.tsx';
import { useTorch } from '../scanning/use-torch.ts';
import { getSiteMarkers } from '../sites/site-markers.ts';
import { CheckpointRoutes } from './CheckpointRoutes.tsx';
import { TagFields } from './TagFields.tsx';

/** A tag that is registered farther from its site is being prepared elsewhere, such as in the office. */
const MAX_SITE_DISTANCE_M = 2_000;

/** The camera replaces the form's body, which is what otherwise reports unsaved changes. */
function FormQrScanView({
  hasUnsavedChanges,
  ...props
}: ComponentProps<typeof QrScanView> & { hasUnsavedChanges: boolean }) {
  useUnsavedChangesFlag(hasUnsavedChanges);
  return <QrScanView {...props} />;
}

export function CheckpointForm({ checkpoint }: { checkpoint: Checkpoint | undefined }) {
  const t = useTranslate();
  const showToast = useToast();
  const { generateId } = useAdapters();
  const { filters } = useRecordFilters();
  const locator = useLocator();
  const torch = useTorch();
  useLocationWatch();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const buildNewValues = (siteId: string | undefined) => ({
    siteId,
    name: '',
    nfcUid: null,
    qrValue: generateId(),
    lat: null,
    lng: null,
    toleranceM: DEFAULT_TOLERANCE_M,
  });
  const form = useRecordForm({
    collection: CHECKPOINTS,
    schema: CheckpointInputSchema,
    record: checkpoint,
    newValues: buildNewValues(filters.siteId),
  });
  const { siteId } = form.values;
  const { data: site, refetch: fetchSite } = useApiQuery(siteId ? `/sites/${siteId}` : null, SiteSchema);
  const { data: siteCheckpoints = [] } = useAllItems(siteId ? '/checkpoints' : null, CheckpointSchema, { siteId });
  const otherCheckpoints = siteCheckpoints.filter(({ id }) => id !== checkpoint?.id);
  const coordinateFields = { lat: form.bindField('lat'), lng: form.bindField('lng') };

  async function registerTag(field: 'nfcUid' | 'qrValue', tagValue: string): Promise<void> {
    setIsCameraOpen(false);
    form.setFieldValue(field, tagValue);
    const location = await locator.measureLocation();
    if (location === null) return showToast(t('records.checkpoint.positionMissing'), 'warning');
    // A tag can be read before the site has loaded.
    const siteCoordinates = siteId ? (site ?? (await fetchSite()).data) : undefined;
    if (siteCoordinates && getDistanceM(siteCoordinates, location) > MAX_SITE_DISTANCE_M) {
      return showToast(t('records.checkpoint.positionTooFar'), 'warning');
    }
    if ((location.accuracyM ?? 0) > (form.values.toleranceM ?? DEFAULT_TOLERANCE_M)) {
      return showToast(t('records.checkpoint.positionImprecise'), 'warning');
    }
    setCoordinates(coordinateFields, location);
    showToast(t('records.checkpoint.positionTaken'));
  }

  if (isCameraOpen) {
    return (
      <FormQrScanView
        hasUnsavedChanges={form.hasUnsavedChanges}
        torch={torch}
        onScan={(value) => void registerTag('qrValue', value)}
        onClose={() => setIsCameraOpen(false)}
      />
    );
  }
  return (
    <RecordFormBody
      // Saving waits for a position that is being measured.
      form={{ ...form, isSubmitting: form.isSubmitting || locator.state.type === 'locating' }}
      recordName={checkpoint?.name}
      onSaveAndAdd={() => form.submitAndAddNext(buildNewValues(siteId))}
    >
      <SiteInput isDisabled={checkpoint !== undefined} {...form.bindField('siteId')} />
      <TextInput label={t('common.name')} autoFocus={form.addedCount > 0} {...form.bindField('name')} />
      <TagFields
        form={form}
        checkpoint={checkpoint}
        onReadNfcTag={(nfcUid) => void registerTag('nfcUid', nfcUid)}
        onOpenCamera={() => setIsCameraOpen(true)}
      />
      <Panel title={t('records.position.title')}>
        <CoordinatesInput
          fields={coordinateFields}
          locator={locator}
          markerLabel={checkpoint?.name ?? t('common.checkpoint')}
          otherMarkers={site && getSiteMarkers(site, otherCheckpoints)}
        />
        <NumberInput
          label={t('records.checkpoint.tolerance')}
          hint={t('records.checkpoint.toleranceHint')}
          {...form.bindField('toleranceM')}
        />
      </Panel>
      {checkpoint && <CheckpointRoutes checkpoint={checkpoint} />}
    </RecordFormBody>
  );
}
