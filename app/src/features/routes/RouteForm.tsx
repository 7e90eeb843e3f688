import { type Route, RouteInputSchema } from '@patrol/domain/schemas/routes';
import { useTranslate } from '../../i18n/use-translate.ts';
import { NumberInput } from '../../ui/inputs/NumberInput.tsx';
import { TextInput } from '../../ui/inputs/TextInput.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { ROUTES } from '../records/collections.ts';
import { RecordFormBody } from '../records/RecordFormBody.tsx';
import { SiteInput } from '../records/SiteInput.tsx';
import { useRecordForm } from '../records/use-record-form.ts';
import { useRecordFilters } from '../records/use-record-list.ts';
import { RoundsPreview } from './RoundsPreview.tsx';
import { RouteCheckpointsInput } from './RouteCheckpointsInput.tsx';

const DEFAULT_MAX_MINUTES = 45;

export function RouteForm({ route }: { route: Route | undefined }) {
  const t = useTranslate();
  const { filters } = useRecordFilters();
  const form = useRecordForm({
    collection: ROUTES,
    schema: RouteInputSchema,
    record: route,
    newValues: {
      siteId: filters.siteId,
      name: '',
      checkpointIds: [],
      maxMinutes: DEFAULT_MAX_MINUTES,
      repeatEveryMinutes: null,
    },
  });
  const { siteId, maxMinutes, repeatEveryMinutes } = form.values;

  function selectSite(selectedSiteId: string | null): void {
    form.setFieldValue('siteId', selectedSiteId);
    form.setFieldValue('checkpointIds', []);
  }

  return (
    <RecordFormBody form={form} recordName={route?.name}>
      <SiteInput
        hint={siteId ? undefined : t('records.route.siteHint')}
        isDisabled={route !== undefined}
        {...form.bindField('siteId')}
        onChange={selectSite}
      />
      <TextInput label={t('common.name')} {...form.bindField('name')} />
      {siteId ? <RouteCheckpointsInput siteId={siteId} {...form.bindField('checkpointIds')} /> : null}
      <Panel title={t('records.route.rounds')}>
        <NumberInput
          label={t('records.route.maxMinutes')}
          hint={t('records.route.maxMinutesHint')}
          {...form.bindField('maxMinutes')}
        />
        <NumberInput
          label={t('records.route.repeatEveryMinutes')}
          hint={t('records.route.repeatEveryMinutesHint')}
          {...form.bindField('repeatEveryMinutes')}
        />
      </Panel>
      <RoundsPreview timing={{ maxMinutes, repeatEveryMinutes }} checkpointCount={form.values.checkpointIds.length} />
    </RecordFormBody>
  );
}
