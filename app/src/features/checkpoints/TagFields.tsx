import type { Checkpoint, CheckpointInputSchema } from '@patrol/domain/schemas/checkpoints';
import { useAdapters } from '../../adapters/adapters.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button, ButtonRow } from '../../ui/Button.tsx';
import { NullableTextInput } from '../../ui/inputs/TextInput.tsx';
import { Panel } from '../../ui/Panel.tsx';
import type { RecordForm } from '../records/use-record-form.ts';
import { NfcTagReader } from './NfcTagReader.tsx';

interface TagFieldsProps {
  form: RecordForm<typeof CheckpointInputSchema>;
  checkpoint: Checkpoint | undefined;
  onReadNfcTag(nfcUid: string): void;
  onOpenCamera(): void;
}

export function TagFields({ form, checkpoint, onReadNfcTag, onOpenCamera }: TagFieldsProps) {
  const t = useTranslate();
  const { generateId } = useAdapters();
  const isLabelOutdated = Boolean(checkpoint?.qrValue) && checkpoint?.qrValue !== form.values.qrValue;
  return (
    <>
      <Panel title={t('patrol.method.nfc')}>
        <NfcTagReader onRead={onReadNfcTag} />
        <NullableTextInput
          label={t('records.checkpoint.nfcUid')}
          hint={t('records.checkpoint.nfcUidHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          {...form.bindField('nfcUid')}
        />
      </Panel>
      <Panel title={t('patrol.method.qr')}>
        <NullableTextInput
          label={t('records.checkpoint.qrValue')}
          hint={t('records.checkpoint.qrValueHint')}
          autoCapitalize="none"
          autoCorrect={false}
          {...form.bindField('qrValue')}
        />
        {isLabelOutdated && <Banner tone="warning" message={t('records.checkpoint.labelOutdated')} />}
        <ButtonRow>
          <Button icon="qrcode-scan" label={t('guard.scan.qr')} onPress={onOpenCamera} />
          <Button
            icon="refresh"
            label={t('records.checkpoint.generateQrValue')}
            onPress={() => form.setFieldValue('qrValue', generateId())}
          />
        </ButtonRow>
      </Panel>
    </>
  );
}
