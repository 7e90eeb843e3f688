import { type Site, SiteInputSchema } from '@patrol/domain/schemas/sites';
import { getDeviceTimeZone } from '../../i18n/time-zone.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { CheckboxInput } from '../../ui/inputs/CheckboxInput.tsx';
import { NumberInput } from '../../ui/inputs/NumberInput.tsx';
import { RecordInput } from '../../ui/inputs/RecordInput.tsx';
import { NullableTextInput, TextInput } from '../../ui/inputs/TextInput.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { useLocator } from '../location/use-locator.ts';
import { SITES } from '../records/collections.ts';
import { CoordinatesInput } from '../records/CoordinatesInput.tsx';
import { RecordFormBody } from '../records/RecordFormBody.tsx';
import { useRecordForm } from '../records/use-record-form.ts';
import { InstructionConfirmations } from '../safety/InstructionConfirmations.tsx';
import { SiteContactsInput } from './SiteContactsInput.tsx';
import { SiteLinks } from './SiteLinks.tsx';
import { TimeZoneInput } from './TimeZoneInput.tsx';

export function SiteForm({ site }: { site: Site | undefined }) {
  const t = useTranslate();
  const locator = useLocator();
  const form = useRecordForm({
    collection: SITES,
    schema: SiteInputSchema,
    record: site,
    newValues: { name: '', timezone: getDeviceTimeZone(), contacts: [] },
  });
  return (
    <RecordFormBody form={form} recordName={site?.name}>
      <TextInput label={t('common.name')} {...form.bindField('name')} />
      <RecordInput
        path="/clients"
        label={t('common.client')}
        nullLabel={t('records.site.noClient')}
        {...form.bindField('clientId')}
      />
      <TimeZoneInput {...form.bindField('timezone')} />
      {site && <SiteLinks siteId={site.id} />}
      <Panel title={t('records.position.title')}>
        <CoordinatesInput
          fields={{ lat: form.bindField('lat'), lng: form.bindField('lng') }}
          locator={locator}
          markerLabel={site?.name ?? t('common.site')}
        />
      </Panel>
      <Panel title={t('records.site.rules')}>
        <NumberInput
          label={t('records.site.contractTarget')}
          hint={t('records.site.contractTargetHint')}
          {...form.bindField('contractTargetPercent')}
        />
        <NumberInput
          label={t('records.site.welfareInterval')}
          hint={t('records.site.welfareIntervalHint')}
          {...form.bindField('welfareCheckMinutes')}
        />
        <CheckboxInput
          label={t('records.site.allowManualPass')}
          hint={t('records.site.allowManualPassHint')}
          {...form.bindField('allowManualPass')}
        />
      </Panel>
      <Panel title={t('records.site.briefing')}>
        <NullableTextInput
          label={t('records.site.emergencyPhone')}
          hint={t('records.site.emergencyPhoneHint')}
          inputMode="tel"
          {...form.bindField('emergencyPhone')}
        />
        <TextInput
          label={t('records.site.instructions')}
          hint={t('records.site.instructionsHint')}
          multiline
          {...form.bindField('instructions')}
        />
        <SiteContactsInput form={form} />
      </Panel>
      {site && <InstructionConfirmations siteId={site.id} />}
    </RecordFormBody>
  );
}
