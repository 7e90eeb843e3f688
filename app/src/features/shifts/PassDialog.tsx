import { describePassFlag } from '@patrol/domain/locales/describe';
import type { Pass } from '@patrol/domain/schemas/passes';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { Banner } from '../../ui/Banner.tsx';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { Dialog } from '../../ui/Dialog.tsx';
import { Column, Row } from '../../ui/Layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { CheckpointStateChip } from '../patrol/StateChips.tsx';

function PassFields({ pass, timezone }: { pass: Pass; timezone: string }) {
  const t = useTranslate();
  const { formatDateTime } = useFormatter();
  const { roundIndex, state, distanceM, accuracyM } = pass;
  return (
    <Column gap="xs">
      {roundIndex !== null && state !== null && (
        <Row wrap>
          <Text variant="strong">{t('shifts.round', { number: roundIndex + 1 })}</Text>
          <CheckpointStateChip state={state} />
        </Row>
      )}
      <DetailRow label={t('shifts.pass.scannedAt')}>{formatDateTime(pass.scannedAt, timezone)}</DetailRow>
      <DetailRow label={t('shifts.received')}>{formatDateTime(pass.syncedAt, timezone)}</DetailRow>
      <DetailRow label={t('shifts.pass.method')}>{t(`patrol.method.${pass.method}`)}</DetailRow>
      {distanceM !== null && (
        <DetailRow label={t('shifts.pass.distance')}>
          {t('shifts.pass.distanceValue', { distance: Math.round(distanceM) })}
        </DetailRow>
      )}
      {accuracyM !== null && (
        <DetailRow label={t('shifts.pass.accuracy')}>
          {t('shifts.pass.accuracyValue', { accuracy: Math.ceil(accuracyM) })}
        </DetailRow>
      )}
      {pass.flags.map((flag) => (
        <Banner key={flag} tone="warning" icon="flag" message={describePassFlag(t, flag, pass)} />
      ))}
    </Column>
  );
}

/** `passes` are the scans of one checkpoint. */
export function PassDialog({ passes, timezone, onClose }: { passes: Pass[]; timezone: string; onClose(): void }) {
  const [firstPass] = passes;
  if (firstPass === undefined) return null;
  return (
    <Dialog title={firstPass.checkpointName} onClose={onClose}>
      {passes.map((pass) => (
        <PassFields key={pass.id} pass={pass} timezone={timezone} />
      ))}
    </Dialog>
  );
}
